import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import type { PagedQuery } from "@/hooks/paged-list";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { Banner } from "./Banner";
import { Column } from "./Column";
import { LoadingState } from "./LoadingState";
import { QueryView } from "./QueryView";

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement | null;
  keyOf: (item: Item) => string;
  empty: ReactNode;
  header?: ReactNode;
}

/** An endless list that fills a `<Page scroll={false}>`, with its loading, error and empty states. */
export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const clearance = useBottomClearance();
  const refreshControl = usePullToRefresh(() => query.refetch());
  const { items } = query;
  const hasAnswer = query.data !== undefined || Boolean(query.error);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <Column style={styles.row}>{renderItem(item, index, items)}</Column>
      )}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      // At the top, a new first row shows; further down, the list holds still.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <Column gap={space.lg} style={[styles.top, header ? styles.header : null]}>
          {header}
        </Column>
      }
      ListEmptyComponent={
        <View style={[styles.row, !header && hasAnswer && styles.lowered]}>
          <QueryView query={query}>{() => empty}</QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.row, { paddingBottom: clearance }]}>
          {query.isFetchingNextPage && <LoadingState rows={1} />}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Banner
              tone="danger"
              message={t("common.loadFailed")}
              action={{ label: t("common.retry"), onPress: loadMore }}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.sm },
  header: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  row: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  lowered: { paddingTop: 72 },
});
