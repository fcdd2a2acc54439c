import { useCallback } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import { draftCleared, draftUpdated, selectDraft } from '@/store/drafts-slice';
import { useOutbox } from '@/sync/use-outbox';
import { countCodePoints } from '@/utils/text';

export const MESSAGE_LIMIT = 4_000;

const EMPTY_DRAFT = { text: '', attachment: null, quote: null };

const getDraftKey = (linkId) => `message:${linkId}`;
const selectMessageDraft = (state, linkId) => ({ ...EMPTY_DRAFT, ...selectDraft(state, getDraftKey(linkId)) });

function measureDraft({ text, attachment }) {
  const length = countCodePoints(text.trim());
  const isTooLong = length > MESSAGE_LIMIT;
  return { length, isTooLong, canSend: (length > 0 || attachment !== null) && !isTooLong };
}

/** Returns `updateDraft(values)` without subscribing to the draft. */
export function useUpdateMessageDraft(linkId) {
  const store = useStore();
  return useCallback(
    (values) => store.dispatch(draftUpdated({ draftKey: getDraftKey(linkId), values })),
    [linkId, store],
  );
}

/** The composer's content for one link. `length` is the trimmed text's code point count. */
export function useMessageDraft({ id: linkId, chatChannelId }) {
  const store = useStore();
  const { enqueueMessage } = useOutbox();
  const draft = useSelector((state) => selectMessageDraft(state, linkId), shallowEqual);
  const updateDraft = useUpdateMessageDraft(linkId);

  function sendDraft() {
    // Read from the store: a second tap can precede the render that shows the cleared draft.
    const currentDraft = selectMessageDraft(store.getState(), linkId);
    if (measureDraft(currentDraft).canSend) {
      enqueueMessage({ ...currentDraft, linkId, channelId: chatChannelId, text: currentDraft.text.trim() });
      store.dispatch(draftCleared(getDraftKey(linkId)));
    }
  }

  return { ...draft, ...measureDraft(draft), updateDraft, sendDraft };
}
