import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Button } from '../../common/Button';
import { ListGroup } from '../../common/ListGroup';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

interface PreviewGroupProps<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A titled list that mounts its rows a page at a time, since a sheet may hold 2,000. */
export function PreviewGroup<Item>({
  title,
  items,
  renderItem,
}: PreviewGroupProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <View>
      <ListGroup title={`${title} (${items.length})`}>
        {items.slice(0, visibleCount).map(renderItem)}
      </ListGroup>
      {items.length > visibleCount && (
        <Button
          variant="ghost"
          size="small"
          label={t('common.actions.more')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
