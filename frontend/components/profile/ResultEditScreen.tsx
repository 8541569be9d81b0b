import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useEditedItem } from '../../hooks/common/useEditedItem';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useFightResults } from '../../hooks/profile/useFightResults';
import { MemberGate } from '../common/MemberGate';
import { QueryGate } from '../common/QueryGate';
import { ResultForm } from './ResultForm';

function StoredResultEditor({ uid, resultId }: { uid: string; resultId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useFightResults(uid);
  const result = useEditedItem(query.data, resultId);
  return (
    <QueryGate title={t('profile.result.edit')} query={{ ...query, data: result }}>
      {(item) => <ResultForm uid={uid} result={item} />}
    </QueryGate>
  );
}

export function ResultEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { resultId } = useLocalSearchParams<{ resultId?: string }>();
  return (
    <MemberGate title={t('profile.result.add')}>
      {(uid) =>
        resultId === undefined ? (
          <ResultForm uid={uid} result={null} />
        ) : (
          <StoredResultEditor key={uid} uid={uid} resultId={resultId} />
        )
      }
    </MemberGate>
  );
}
