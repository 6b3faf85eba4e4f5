import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { ActionButton } from '../components/ActionButton';
import { FailureCallout } from '../components/FailureCallout';
import { Later } from '../components/Later';
import { PageHeading } from '../components/PageHeading';
import { PageMessage, type PageMessageProps } from '../components/PageMessage';
import { useLook } from '../context/LookContext';
import { radius, space } from '../theme';
import { gotNoAnswer } from '../types/errors';
import type { Paging, Read } from '../types/read';
import { Page, pageStyles, type PageProps } from './Page';
import { DataAge, MissingData } from './ReadStates';
import { usePullToRefresh } from './usePullToRefresh';
import { useVisibleFirst } from './useVisibleFirst';

type Props<Item> = PageProps & {
  read: Read<readonly Item[]>;
  paging?: Paging;
  /** The next page waits for a press, where scrolling would fetch them all. */
  pagesOnRequest?: boolean;
  /** Without it, rows are reused by position. */
  idOf?(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** How many rows show at first on a phone. The rest are drawn after them. */
  firstRows?: number;
  /** Each row brings its own card. Otherwise they share one. */
  rowsAreCards?: boolean;
  empty?: PageMessageProps;
  /** Between the heading and the rows, in every state. */
  above?: ReactNode;
  below?: ReactNode;
};

/** Only rows within two screens are mounted, a few at a time, and `strictMode` keeps those from being drawn again. */
export const LONG_LIST = {
  windowSize: 5,
  maxToRenderPerBatch: 4,
  updateCellsBatchingPeriod: 20,
  strictMode: true,
  keyboardShouldPersistTaps: 'handled',
} as const;

export function ListPage<Item>({
  heading,
  read,
  paging,
  pagesOnRequest,
  idOf,
  renderRow,
  firstRows = 7,
  rowsAreCards,
  empty,
  above,
  below,
  ...page
}: Props<Item>) {
  const { t, paint } = useLook();
  const refreshControl = usePullToRefresh();
  const visibleFirst = useVisibleFirst(paging ? undefined : read.data, firstRows);
  const isEmpty = read.data?.length === 0;
  // An error never looks like an empty list.
  const isMissing = !read.data || (isEmpty && read.error !== null && !gotNoAnswer(read.error));
  const more = paging?.hasMore ? paging : undefined;
  const goesOn = more !== undefined && !more.error && !pagesOnRequest;
  // A list that goes on has no last row, so a new page leaves the rows above it alone.
  const last = goesOn ? undefined : read.data?.at(-1);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <View
        style={
          rowsAreCards
            ? index > 0 && styles.apart
            : [styles.row, paint.surface, index === 0 ? styles.first : paint.ruled, item === last && styles.last]
        }
      >
        {renderRow(item)}
      </View>
    ),
    [rowsAreCards, paint, last, renderRow],
  );

  return (
    <Page {...page}>
      <FlatList
        {...LONG_LIST}
        tabIndex={0}
        {...(paging ? { data: read.data } : visibleFirst)}
        keyExtractor={idOf}
        renderItem={renderItem}
        initialNumToRender={firstRows}
        refreshControl={refreshControl}
        contentContainerStyle={pageStyles.column}
        onEndReached={goesOn ? more.loadMore : undefined}
        ListHeaderComponent={
          <View style={pageStyles.top}>
            <PageHeading {...heading} />
            {above}
            {isMissing ? <MissingData read={read} /> : <DataAge read={read} />}
            {!isMissing && isEmpty && empty && <PageMessage {...empty} />}
          </View>
        }
        ListFooterComponent={
          <View style={[pageStyles.bottom, Boolean(page.floating) && pageStyles.clearOfFloating]}>
            <Later>
              {more?.error && <FailureCallout error={more.error} onRetry={more.loadMore} />}
              {more && !more.error && <ActionButton kind="link" label={t('common.loadMore')} onPress={more.loadMore} />}
              {below}
            </Later>
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.ms },
  row: { borderStartWidth: 1, borderEndWidth: 1 },
  first: { borderTopWidth: 1, borderTopStartRadius: radius.card, borderTopEndRadius: radius.card, overflow: 'hidden' },
  last: {
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
    overflow: 'hidden',
  },
});
