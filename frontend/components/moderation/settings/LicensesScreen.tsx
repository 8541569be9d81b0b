import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactElement } from 'react';
import libraries from '../../../assets/licenses.json';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { showErrorToast } from '../../../store/toastStore';
import { BackHeader } from '../../common/BackHeader';
import { Button } from '../../common/Button';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Screen } from '../../common/Screen';
import { Sheet } from '../../common/Sheet';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedLibrary, setSelectedLibrary] = useState(libraries[0]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen isScrollable header={<BackHeader title={t('settings.licenses.title')} />}>
      <ListGroup title={t('settings.licenses.dataHeading')}>
        <ListRow
          icon="map"
          title={t('settings.licenses.boundariesTitle')}
          subtitle={t('settings.licenses.boundariesCredit')}
        />
        <ListRow
          icon="text-fields"
          title={t('settings.licenses.fontTitle')}
          subtitle={t('settings.licenses.fontCredit')}
        />
      </ListGroup>
      <ListGroup title={t('settings.licenses.librariesHeading')}>
        {libraries.map((library) => (
          <ListRow
            key={library.name}
            title={library.name}
            subtitle={library.license}
            onPress={() => {
              setSelectedLibrary(library);
              setIsSheetOpen(true);
            }}
          />
        ))}
      </ListGroup>
      {selectedLibrary && (
        <Sheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={selectedLibrary.name}
        >
          <Column gap="lg">
            <Text variant="caption" color="textSecondary" selectable>
              {selectedLibrary.paragraphs.join('\n\n') || selectedLibrary.license}
            </Text>
            <Button
              variant="secondary"
              icon="open-in-new"
              label={t('settings.licenses.openPackage')}
              onPress={() =>
                openBrowserAsync(`https://www.npmjs.com/package/${selectedLibrary.name}`).catch(
                  showErrorToast,
                )
              }
            />
          </Column>
        </Sheet>
      )}
    </Screen>
  );
}
