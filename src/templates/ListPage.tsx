import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { ActionButton } from '../components/ActionButton';
import { FailureCallout } from '../components/FailureCallout';
import { PageHeading } from '../components/PageHeading';
import { PageMessage, type PageMessageProps } from '../components/PageMessage';
import { useLook } from '../context/LookContext';
import { radius, space } from '../theme';
import { gotNoAnswer } from '../types/errors';
import type { Paging, Read } from '../types/read';
import { Page, pageStyles, type PageProps } from './Page';
import { DataAge, MissingData } from './ReadStates';
import { usePullToRefresh } from './usePullToRefresh';

type Props<Item> = PageProps & {
  read: Read<readonly Item[]>;
  paging?: Paging;
  /** The next page waits for a press, where scrolling would fetch them all. */
  pagesOnRequest?: boolean;
  idOf(item: Item): string;
  /** Rows of one shape are reused for each other. */
  shapeOf?(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** Each row brings its own card. Otherwise they share one. */
  rowsAreCards?: boolean;
  empty?: PageMessageProps;
  /** Between the heading and the rows, in every state. */
  above?: ReactNode;
  below?: ReactNode;
};

export function ListPage<Item>({
  heading,
  read,
  paging,
  pagesOnRequest,
  idOf,
  shapeOf,
  renderRow,
  rowsAreCards,
  empty,
  above,
  below,
  ...page
}: Props<Item>) {
  const { t } = useTranslation();
  const { paint } = useLook();
  const refreshControl = usePullToRefresh();
  const count = read.data?.length ?? 0;
  // An error never looks like an empty list.
  const isMissing = !read.data || (count === 0 && read.error !== null && !gotNoAnswer(read.error));
  const more = paging?.hasMore ? paging : undefined;

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <View style={pageStyles.column}>
        <View
          style={
            rowsAreCards
              ? index > 0 && styles.apart
              : [
                  styles.row,
                  paint.surface,
                  index === 0 ? styles.first : paint.ruled,
                  index === count - 1 && styles.last,
                ]
          }
        >
          {renderRow(item)}
        </View>
      </View>
    ),
    [rowsAreCards, paint, count, renderRow],
  );

  return (
    <Page {...page}>
      <FlashList
        tabIndex={0}
        data={read.data}
        keyExtractor={idOf}
        getItemType={shapeOf}
        renderItem={renderItem}
        renderScrollComponent={ScrollView}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={KEEP_OFFSET}
        keyboardShouldPersistTaps="handled"
        onEndReached={more && !more.error && !pagesOnRequest ? more.loadMore : undefined}
        onEndReachedThreshold={1.5}
        ListHeaderComponent={
          <View style={[pageStyles.column, pageStyles.top]}>
            <PageHeading {...heading} />
            {above}
            {isMissing ? <MissingData read={read} /> : <DataAge read={read} />}
            {!isMissing && count === 0 && empty && <PageMessage {...empty} />}
          </View>
        }
        ListFooterComponent={
          <View style={[pageStyles.column, pageStyles.bottom, Boolean(page.floating) && pageStyles.clearOfFloating]}>
            {more?.error && <FailureCallout error={more.error} onRetry={more.loadMore} />}
            {more && !more.error && <ActionButton kind="link" label={t('common.loadMore')} onPress={more.loadMore} />}
            {below}
          </View>
        }
      />
    </Page>
  );
}

/** A new row at the top must show, not slide in above what is on screen. */
export const KEEP_OFFSET = { disabled: true };

const styles = StyleSheet.create({
  apart: { marginTop: space.ms },
  row: { borderStartWidth: 1, borderEndWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
});
