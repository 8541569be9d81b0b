import { PROVINCES } from '@onetwo/domain/region/regions';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useSettingsStore } from '../../store/settingsStore';
import { Chip } from '../common/Chip';
import { GUTTER, spacing } from '../theme/tokens';

interface ProvinceChipsProps {
  selectedCode: string;
  onSelect: (provinceCode: string) => void;
}

/** Not a `ChipRow`: inside a sheet on Android, only the gesture handler's `ScrollView` scrolls. */
export function ProvinceChips({ selectedCode, onSelect }: ProvinceChipsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useSettingsStore((settings) => settings.locale);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('region.province')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {PROVINCES.map((province) => (
        <Chip
          key={province.code}
          role="radio"
          label={province[locale]}
          isSelected={province.code === selectedCode}
          onPress={() => onSelect(province.code)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -GUTTER, marginTop: spacing.sm },
  content: { gap: 6, paddingHorizontal: GUTTER },
});
