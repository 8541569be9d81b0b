import { calendarDateSchema } from '@onetwo/domain/common/calendar';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../../hooks/account/useSession';
import { useEditorState } from '../../../hooks/training/useDrafts';
import { BackHeader } from '../../common/BackHeader';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { EntryForm } from './EntryForm';

export function EntryEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  const { entryId, date } = useLocalSearchParams<{ entryId?: string; date?: string }>();
  const editorState = useEditorState({ entryId, date: calendarDateSchema.safeParse(date).data });

  if (editorState.data)
    return <EntryForm key={`${uid}:${editorState.data.values.id}`} state={editorState.data} />;
  return (
    <Screen header={<BackHeader title={t('training.editor.newTitle')} isClose />}>
      <QueryView query={editorState} skeleton={<ListSkeleton rowCount={3} variant="card" />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
