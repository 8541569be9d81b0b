import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FightResult } from '@onetwo/domain/profile/fightResult';
import { useUid } from '../../hooks/account/useSession';
import { useFightResults } from '../../hooks/profile/useFightResults';
import { BackHeader } from '../common/BackHeader';
import { ListSkeleton } from '../common/ListSkeleton';
import { NotFoundState } from '../common/NotFoundState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ProfileGuestScreen } from './ProfileGuestScreen';
import { ResultForm } from './ResultForm';

function StoredResultEditor({ uid, resultId }: { uid: string; resultId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useFightResults(uid);
  // The form stays mounted when its result is deleted, so that it can leave the screen itself.
  const [result, setResult] = useState<FightResult>();
  const storedResult = query.data?.find(({ id }) => id === resultId);
  if (storedResult && !result) setResult(storedResult);

  if (result) return <ResultForm uid={uid} result={result} />;
  return (
    <Screen header={<BackHeader title={t('profile.result.edit')} />}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={4} variant="row" />}>
        {() => <NotFoundState />}
      </QueryView>
    </Screen>
  );
}

export function ResultEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { resultId } = useLocalSearchParams<{ resultId?: string }>();
  const uid = useUid();
  if (uid === null) return <ProfileGuestScreen title={t('profile.result.add')} />;
  if (resultId === undefined) return <ResultForm uid={uid} result={null} />;
  return <StoredResultEditor key={uid} uid={uid} resultId={resultId} />;
}
