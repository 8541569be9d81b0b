import type { ReactElement } from 'react';
import { View } from 'react-native';
import { closeActionSheet, useDialogStore } from '../../store/dialogStore';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Shows what `showActionSheet` was last given. */
export function ActionSheetHost(): ReactElement | null {
  const actionSheet = useDialogStore((state) => state.actionSheet);
  if (actionSheet === null) return null;
  return (
    <Sheet isOpen title={actionSheet.title} onClose={() => closeActionSheet()}>
      <View>
        {actionSheet.actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone="neutral"
            isDestructive={action.isDestructive}
            aria-selected={action.isSelected}
            trailing={action.isSelected ? <Icon name="check" color="primaryText" /> : null}
            onPress={() => closeActionSheet(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
