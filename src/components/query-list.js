import { useCallback, useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { ErrorNotice } from '@/components/error-notice';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { QueryRefreshControl } from '@/components/query-refresh-control';
import { SectionTitle } from '@/components/section-title';
import { Spinner } from '@/components/spinner';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';

const getItemId = (item) => item.id;
const keepTitle = (title) => title;

/**
 * A virtualized list for one query or infinite query, with all of its states. `sections` is a list of
 * `{ title?, items }`; a section's items share one card unless `hasSeparateCards` is set. `formatTitle` runs only for
 * the titles that are mounted.
 */
export function QueryList({
  query,
  sections,
  renderItem,
  getItemKey = getItemId,
  formatTitle = keepTitle,
  hasSeparateCards = false,
  header,
  empty,
  skeleton,
}) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const rows = useMemo(
    () => buildListRows(sections, getItemKey, hasSeparateCards),
    [sections, getItemKey, hasSeparateCards],
  );
  const hasData = query.data !== undefined;
  const hasPageError = !!query.isFetchNextPageError;

  const renderRow = useCallback(
    ({ item: row }) =>
      row.item ? (
        <View style={[styles.row, row.isFirst && styles.firstRow, row.isLast && styles.lastRow]}>
          {renderItem(row.item)}
        </View>
      ) : (
        <SectionTitle style={styles.title} title={formatTitle(row.title)} />
      ),
    [formatTitle, renderItem, styles],
  );

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !hasPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xs + bottomInset }]}
      data={rows}
      initialNumToRender={12}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={hasData ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Spinner style={styles.block} />
        ) : (
          <ErrorNotice error={hasPageError ? query.error : null} style={styles.block} onRetry={query.fetchNextPage} />
        )
      }
      ListHeaderComponent={
        <>
          {header ? <View style={styles.block}>{header}</View> : null}
          <ErrorNotice
            error={hasData && !hasPageError ? query.error : null}
            style={styles.block}
            onRetry={query.refetch}
          />
        </>
      }
      refreshControl={<QueryRefreshControl refetch={query.refetch} />}
      renderItem={renderRow}
      style={styles.list}
      windowSize={5}
      onEndReached={handleEndReached}
    />
  );
}

function buildListRows(sections, getItemKey, hasSeparateCards) {
  return sections.flatMap(({ title, items }) => {
    const itemRows = items.map((item, index) => ({
      key: getItemKey(item),
      item,
      isFirst: hasSeparateCards || index === 0,
      isLast: hasSeparateCards || index === items.length - 1,
    }));

    return title && items.length > 0 ? [{ key: `title:${title}`, title }, ...itemRows] : itemRows;
  });
}

const useStyles = createStyleHook((colors) => ({
  list: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg },
  block: { gap: SPACING.md, marginBottom: SPACING.md },
  title: { marginBottom: SPACING.sm },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.cardBorder,
    borderTopWidth: 0,
    borderWidth: 1,
    overflow: 'hidden',
  },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, borderTopWidth: 1 },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, marginBottom: SPACING.md },
}));
