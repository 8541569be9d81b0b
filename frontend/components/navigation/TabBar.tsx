import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { playHaptic } from '../../lib/haptics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

const NARROW_SCREEN_WIDTH = 375;

const TABS = [
  { name: 'index', icon: 'forum' },
  { name: 'tournaments', icon: 'emoji-events' },
  { name: 'log', icon: 'sports-mma' },
  { name: 'gyms', icon: 'place' },
  { name: 'my', icon: 'person' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onSelect: (name: string) => void;
}

function TabButton({ tab: { name, icon }, isSelected, onSelect }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelSize = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 10 : 11;
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={t(`ui.tabs.${name}`)}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <Text variant="micro" fontSize={labelSize} color={color} numberOfLines={1}>
        {t(`ui.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(name: string): void {
    playHaptic('selection');
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    // A focused list scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.routes[state.index]?.name === tab.name}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  indicator: {
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
