import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { flow } from '../components/flow';
import { PageHeading } from '../components/PageHeading';
import { space } from '../theme';
import { LONG_LIST } from './ListPage';
import { Page, pageStyles, type PageProps } from './Page';
import { useFieldInView } from './useFieldInView';

type Props<Row> = PageProps & {
  /** While it is being sent, the form takes no input. */
  isSending: boolean;
  /** A repeated part, of which only what is near the screen is drawn. */
  rows?: readonly Row[];
  renderRow?(row: Row, index: number): ReactNode;
  below?: ReactNode;
  children: ReactNode;
};

export function FormPage<Row extends { id: string }>({
  heading,
  isSending,
  rows,
  renderRow,
  below,
  children,
  ...page
}: Props<Row>) {
  const list = useRef<FlatList<Row>>(null);
  const scrollTo = useCallback((offset: number) => list.current?.scrollToOffset({ offset }), []);
  const { frame, onScroll } = useFieldInView(scrollTo);

  useEffect(() => {
    if (isSending) Keyboard.dismiss();
  }, [isSending]);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Row>) => (
      <View style={index > 0 && styles.apart}>{renderRow?.(item, index)}</View>
    ),
    [renderRow],
  );

  return (
    <Page {...page}>
      <View {...frame} style={[flow.fill, isSending && styles.untouchable]}>
        <FlatList
          ref={list}
          data={rows}
          renderItem={renderItem}
          {...LONG_LIST}
          initialNumToRender={3}
          maxToRenderPerBatch={2}
          removeClippedSubviews={false}
          onScroll={onScroll}

          contentContainerStyle={pageStyles.column}
          ListHeaderComponent={
            <View style={pageStyles.top}>
              <PageHeading {...heading} />
              {children}
            </View>
          }
          ListFooterComponent={<View style={pageStyles.bottom}>{below}</View>}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.ms },
  untouchable: { pointerEvents: 'box-only' },
});
