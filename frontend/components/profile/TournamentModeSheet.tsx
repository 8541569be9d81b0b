import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { millisecondsInWeek } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useSaveTournamentMode, useTournamentMode } from '../../hooks/profile/useTournamentMode';
import { requireSignIn } from '../../store/signInPromptStore';
import { showToast } from '../../store/toastStore';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

interface TournamentModeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TournamentModeSheet({ isOpen, onClose }: TournamentModeSheetProps): ReactElement {
  const { t } = useTranslation();
  const mode = useTournamentMode();
  const saveMode = useSaveTournamentMode();
  const [now] = useState(Date.now);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const endDate = chosenDate ?? mode.endDate ?? getSeoulDate(now + millisecondsInWeek);

  function saveEndDate(nextEndDate: string | null): void {
    function finishSave(): void {
      showToast(
        'success',
        t(nextEndDate ? 'profile.tournamentMode.enabled' : 'profile.tournamentMode.disabled'),
      );
      onClose();
    }
    requireSignIn((uid) =>
      saveMode.mutate({ uid, endDate: nextEndDate }, { onSuccess: finishSave }),
    );
  }

  const isDisabling = saveMode.isPending && saveMode.variables.endDate === null;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('profile.tournamentMode.title')}>
      <Column gap="lg">
        <Text variant="bodySmall" color="textSecondary">
          {t('profile.tournamentMode.description')}
        </Text>
        <DateField
          label={t('profile.tournamentMode.endDate')}
          value={endDate}
          minDate={getSeoulDate(now)}
          onChange={setChosenDate}
        />
        <Notice
          tone="warning"
          icon="smart-display"
          message={t('profile.tournamentMode.youtubeWarning')}
        />
        <Column gap="sm">
          <Button
            label={t(
              mode.isEnabled
                ? 'profile.tournamentMode.saveEndDate'
                : 'profile.tournamentMode.enable',
            )}
            size="large"
            isLoading={saveMode.isPending && !isDisabling}
            onPress={() => saveEndDate(endDate)}
          />
          {mode.isEnabled && (
            <Button
              label={t('profile.tournamentMode.disable')}
              variant="secondary"
              size="large"
              isLoading={isDisabling}
              onPress={() => saveEndDate(null)}
            />
          )}
        </Column>
      </Column>
    </Sheet>
  );
}
