import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection, Text, Touchable } from '@/shared/ui';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface ResultGroupProps<Item> {
  title: string;
  /** A new query collapses the group. */
  queryKey: string;
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
}

export function ResultGroup<Item>({
  title,
  queryKey,
  items,
  renderItem,
}: ResultGroupProps<Item>) {
  const { t } = useTranslation('search');
  const [expansion, setExpansion] = useState({
    queryKey,
    rowCount: INITIAL_ROW_COUNT,
  });
  const rowCount =
    expansion.queryKey === queryKey ? expansion.rowCount : INITIAL_ROW_COUNT;
  if (items.length === 0) return null;

  return (
    <ListSection title={title}>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Touchable
          onPress={() =>
            setExpansion({ queryKey, rowCount: rowCount + PAGE_SIZE })
          }
          className="min-h-11 items-center justify-center"
        >
          <Text size="footnote" weight="bold" color="accent-strong">
            {t('showMore', { remainingCount: items.length - rowCount })}
          </Text>
        </Touchable>
      )}
    </ListSection>
  );
}
