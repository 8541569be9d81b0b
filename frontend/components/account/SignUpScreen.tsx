import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { goBack } from '../../lib/navigation';
import { useSessionStore } from '../../store/sessionStore';
import { BackHeader } from '../common/BackHeader';
import { EmptyState } from '../common/EmptyState';
import { GuestState } from '../common/GuestState';
import { Screen } from '../common/Screen';
import { SignUpForm } from './SignUpForm';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore(({ needsSignUp, profile }) => needsSignUp || profile !== null);
  const [isUnderage, setIsUnderage] = useState(false);

  // Unmounting the form deletes the unfinished account.
  if (isSignedIn && !isUnderage) return <SignUpForm onUnderage={() => setIsUnderage(true)} />;
  return (
    <Screen header={<BackHeader title={t('account.signUp.title')} isClose />}>
      {isUnderage ? (
        <EmptyState
          icon="cake"
          tone="warning"
          title={t('account.signUp.refusedTitle')}
          message={t('account.errors.underage')}
          action={{ label: t('account.signUp.refusedAction'), onPress: goBack }}
        />
      ) : (
        <GuestState
          icon="sports-mma"
          title={t('account.signIn.title')}
          message={t('account.signIn.message')}
        />
      )}
    </Screen>
  );
}
