import {type ReactElement, type ReactNode, useState} from 'react';

import Button from '@/components/common/Button';
import Group from '@/components/common/Group';
import {grouped} from '@/utils/text';

type Props<Item> = {
  title: string;
  items: Item[];
  row(item: Item, index: number): ReactElement;
  children?: ReactNode;
};

/** Hundreds of rows at once would stall a phone, and bury the next section. */
const ROWS_PER_STEP = 20;

export default function ReviewSection<Item>({
  title,
  items,
  row,
  children,
}: Props<Item>): ReactElement | null {
  const [shown, setShown] = useState(ROWS_PER_STEP);
  if (items.length === 0) return null;
  return (
    <Group title={`${title} (${grouped(items.length)})`}>
      {children}
      {items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button
          label={`Show more (${grouped(items.length - shown)} left)`}
          kind="link"
          onPress={() => setShown(shown + ROWS_PER_STEP)}
        />
      )}
    </Group>
  );
}
