import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SectionHeader } from "../SectionHeader";
import { Divider } from "./ListCard";

export type ListSection<Item> = { title?: string; detail?: string; items: Item[] };

type ListCell<Item> =
  | { type: "header"; key: string; title: string; detail?: string }
  | { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

type SectionedListProps<Item> = {
  /** Sections without items are omitted. */
  sections: ListSection<Item>[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
  onEndReached?(): void;
};

function listCells<Item>(
  { title, detail, items }: ListSection<Item>,
  getKey: (item: Item) => string,
): ListCell<Item>[] {
  const rows = items.map(
    (item, index): ListCell<Item> => ({
      type: "row",
      key: `${title}/${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }),
  );
  return title && rows.length > 0 ? [{ type: "header", key: title, title, detail }, ...rows] : rows;
}

/** A virtualized list that draws each section as a card. */
export function SectionedList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  onEndReached,
}: SectionedListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const cells = useMemo(
    () => sections.flatMap((section) => listCells(section, getKey)),
    [sections, getKey],
  );

  function renderCell({ item: cell }: { item: ListCell<Item> }): ReactElement {
    if (cell.type === "header") {
      return (
        <View className="pb-2.5">
          <SectionHeader title={cell.title} detail={cell.detail} />
        </View>
      );
    }
    return (
      <View
        className={`overflow-hidden bg-surface ${cell.isFirst ? "rounded-t-card" : ""} ${cell.isLast ? "mb-2.5 rounded-b-card" : ""}`}
      >
        {!cell.isFirst && <Divider />}
        {renderRow(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      // The default would scroll a row inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
    />
  );
}
