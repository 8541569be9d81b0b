import { localeSchema, settingsSchema } from '@onetwo/domain/account/settings';
import { useState, type ReactElement } from 'react';
import { useUpdateSettings } from '../../../hooks/account/useUpdateSettings';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useRegionName } from '../../../hooks/region/useRegionName';
import { showActionSheet } from '../../../store/dialogStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { RegionSheet } from '../../region/RegionSheet';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const regionName = useRegionName(settings.regionCode);
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);

  function chooseTextScale(): void {
    showActionSheet({
      title: t('settings.textScale.title'),
      actions: settingsSchema.shape.textScale.options.map((textScale) => ({
        label: t(`settings.textScale.${textScale}`),
        isSelected: textScale === settings.textScale,
        onPress: () => updateSettings({ textScale }),
      })),
    });
  }

  function chooseTheme(): void {
    showActionSheet({
      title: t('settings.theme.title'),
      actions: settingsSchema.shape.theme.options.map((theme) => ({
        label: t(`settings.theme.${theme}`),
        isSelected: theme === settings.theme,
        onPress: () => updateSettings({ theme }),
      })),
    });
  }

  function chooseLanguage(): void {
    showActionSheet({
      title: t('settings.language.title'),
      actions: localeSchema.options.map((locale) => ({
        label: t(`settings.language.${locale}`),
        isSelected: locale === settings.locale,
        onPress: () => updateSettings({ locale }),
      })),
    });
  }

  return (
    <>
      <ListGroup title={t('settings.groups.display')}>
        <ListRow
          icon="format-size"
          title={t('settings.textScale.title')}
          value={t(`settings.textScale.${settings.textScale}`)}
          onPress={chooseTextScale}
        />
        <ListRow
          icon="contrast"
          title={t('settings.theme.title')}
          value={t(`settings.theme.${settings.theme}`)}
          onPress={chooseTheme}
        />
        <ListRow
          icon="language"
          title={t('settings.language.title')}
          value={t(`settings.language.${settings.locale}`)}
          onPress={chooseLanguage}
        />
        <ListRow
          icon="place"
          title={t('settings.region.title')}
          value={regionName ?? t('settings.region.none')}
          onPress={() => setIsRegionSheetOpen(true)}
        />
      </ListGroup>
      <RegionSheet isOpen={isRegionSheetOpen} onClose={() => setIsRegionSheetOpen(false)} />
    </>
  );
}
