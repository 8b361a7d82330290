import { FlashList } from '@shopify/flash-list';
import { cn } from 'heroui-native/utils';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { LapsedBanner } from '../components/LapsedBanner';
import { RowSeparator } from '../components/RowGroup';
import { SectionHeader } from '../components/SectionHeader';
import { Header, StackedSubtitle, type HeaderProps } from './Header';
import { PageLayout } from './Page.layout';

export interface ListSection<Item> {
  key: string;
  title?: string;
  aside?: string;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: 'header'; key: string; title?: string; aside?: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface ListLayoutProps<Item> extends HeaderProps {
  sections: readonly ListSection<Item>[];
  renderRow(item: Item): ReactElement;
  /** Cards above the first section. */
  top?: ReactNode;
  /** Content below the last section. */
  bottom?: ReactNode;
  /** Replaces all content below the header while no section has an item. */
  emptyState?: ReactNode;
  /** Loads the next page. See `usePageLimit`. */
  onEndReached?(): void;
}

const COLUMN_CLASSES = 'w-full max-w-2xl self-center px-4';

function flattenSections<Item extends { id: string }>(sections: readonly ListSection<Item>[]): Cell<Item>[] {
  return sections.flatMap(({ key, title, aside, items }): Cell<Item>[] => [
    { type: 'header', key, title, aside },
    ...items.map((item, index) => ({
      type: 'row' as const,
      key: `${key}/${item.id}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

/** A header over a virtualized list whose sections look like `RowGroup` cards. */
export function ListLayout<Item extends { id: string }>({
  sections,
  renderRow,
  top,
  bottom,
  emptyState,
  onEndReached,
  ...headerProps
}: ListLayoutProps<Item>): ReactElement {
  const cells = useMemo(() => flattenSections(sections), [sections]);
  if (emptyState && sections.every(({ items }) => items.length === 0)) {
    return <PageLayout {...headerProps}>{emptyState}</PageLayout>;
  }

  function renderCell(cell: Cell<Item>): ReactElement {
    if (cell.type === 'header') {
      return (
        <View className={cn(COLUMN_CLASSES, cell !== cells[0] && 'pt-3', cell.title && 'pb-3')}>
          {cell.title ? <SectionHeader title={cell.title} aside={cell.aside} /> : null}
        </View>
      );
    }
    return (
      <View className={COLUMN_CLASSES}>
        <View
          className={cn(
            'overflow-hidden bg-surface',
            cell.isFirst && 'rounded-t-3xl',
            cell.isLast && 'rounded-b-3xl',
          )}
        >
          {!cell.isFirst && <RowSeparator />}
          {renderRow(cell.item)}
        </View>
      </View>
    );
  }

  return (
    <View className="flex-1 bg-background">
      <Header {...headerProps} />
      <FlashList
        data={cells}
        renderItem={({ item }) => renderCell(item)}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.type}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View className={cn(COLUMN_CLASSES, 'gap-3 pt-3')}>
            <StackedSubtitle subtitle={headerProps.subtitle} />
            {headerProps.isTabRoot && <LapsedBanner />}
            {top}
            {/* Adds a gap below the cards, and no space when there are none. */}
            <View />
          </View>
        }
        ListFooterComponent={<View className={cn(COLUMN_CLASSES, 'gap-3 pt-3 pb-20')}>{bottom}</View>}
      />
    </View>
  );
}
