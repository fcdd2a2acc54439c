import { memo, Profiler, useEffect, useId } from 'react';

import * as clientRowModule from '@/components/clients/client-row';
import * as entryRowModule from '@/components/entries/entry-row';
import * as messageRowModule from '@/components/messages/message-row';

const MODULES_BY_ROW_NAME = { ClientRow: clientRowModule, EntryRow: entryRowModule, MessageRow: messageRowModule };

/**
 * Puts every `rowName` component inside React's `Profiler`, which also reports a render of any of its descendants.
 * `jest.restoreAllMocks` undoes it.
 */
export function profileRows(rowName) {
  const rowModule = MODULES_BY_ROW_NAME[rowName];
  const Row = rowModule[rowName];
  const mountedRowIds = new Set();
  let renders = [];

  function ProfiledRow(props) {
    const rowId = useId();

    useEffect(() => {
      mountedRowIds.add(rowId);
      return () => mountedRowIds.delete(rowId);
    }, [rowId]);

    return (
      <Profiler id={rowId} onRender={(id, phase) => renders.push({ id, phase })}>
        <Row {...props} />
      </Profiler>
    );
  }

  // The wrapper is memoized as `Row` is. `replaceProperty` refuses a function, so a row without `memo` fails here.
  jest.replaceProperty(rowModule, rowName, memo(ProfiledRow, Row.compare));

  return {
    getMountedCount: () => mountedRowIds.size,

    /** Counts the rows that have mounted, and those that have rendered again, since the previous call. */
    takeRenderCounts() {
      const countRows = (matches) => new Set(renders.filter(matches).map(({ id }) => id)).size;
      const counts = {
        mounted: countRows(({ phase }) => phase === 'mount'),
        updated: countRows(({ phase }) => phase !== 'mount'),
      };
      renders = [];
      return counts;
    },
  };
}
