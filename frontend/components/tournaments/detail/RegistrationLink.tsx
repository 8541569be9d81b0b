import { getRegistrationStatus } from '@onetwo/domain/tournaments/registration';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { showErrorToast } from '../../../store/toastStore';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';

interface RegistrationLinkProps {
  tournament: Tournament;
  now: number;
}

/** Tells a boxer how to enter. The organiser takes the entries, not the app. */
export function RegistrationLink({ tournament, now }: RegistrationLinkProps): ReactElement | null {
  const { t } = useTranslation();
  const { state } = getRegistrationStatus(tournament, now);
  if (tournament.status === 'cancelled' || state === 'closed') return null;
  if (tournament.registrationUrl === '') {
    return <Notice tone="neutral" icon="how-to-reg" message={t('tournaments.info.noLink')} />;
  }
  return (
    <Button
      size="large"
      icon="open-in-new"
      variant={state === 'open' ? 'primary' : 'secondary'}
      label={t(`tournaments.info.link.${state}`)}
      onPress={() => void openBrowserAsync(tournament.registrationUrl).catch(showErrorToast)}
    />
  );
}
