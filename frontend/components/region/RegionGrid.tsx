import { listProvinceRegions } from '@onetwo/domain/region/searchRegions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettingsStore } from '../../store/settingsStore';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Romanised names are about twice as long as Korean ones. */
const COLUMN_WIDTHS = {
  ko: { regular: '33.3%', compact: '50%' },
  en: { regular: '50%', compact: '100%' },
} as const;

interface RegionGridProps {
  provinceCode: string;
  selectedCode: string | null;
  onSelect: (regionCode: string) => void;
}

export function RegionGrid({
  provinceCode,
  selectedCode,
  onSelect,
}: RegionGridProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const locale = useSettingsStore((settings) => settings.locale);
  return (
    <View style={styles.grid}>
      {listProvinceRegions(provinceCode, locale).map(({ code, name }) => {
        const isSelected = code === selectedCode;
        return (
          <Touchable
            key={code}
            aria-selected={isSelected}
            onPress={() => onSelect(code)}
            style={[
              styles.cell,
              { width: COLUMN_WIDTHS[locale][isCompact ? 'compact' : 'regular'] },
            ]}
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <Text variant="label" align="center" color={isSelected ? 'primaryText' : 'text'}>
                {name[locale]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
