import { calendarDateSchema } from '@onetwo/domain/common/calendar';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUid } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useEditorState } from '../../../hooks/training/useDrafts';
import { requireSignIn } from '../../../store/signInPromptStore';
import { QueryGate } from '../../common/QueryGate';
import { EntryForm } from './EntryForm';

export function EntryEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const uid = useUid();
  const { entryId, date } = useLocalSearchParams<{ entryId?: string; date?: string }>();
  const editorState = useEditorState({ entryId, date: calendarDateSchema.safeParse(date).data });

  // Signing in replaces the guest's form with the member's, which then completes the save.
  const [isSaveRequested, setIsSaveRequested] = useState(false);

  return (
    <QueryGate title={t('training.editor.newTitle')} query={editorState}>
      {(state) => (
        <EntryForm
          key={`${uid}:${state.values.id}`}
          state={state}
          isSaveRequested={isSaveRequested}
          onGuestSave={() => requireSignIn(() => setIsSaveRequested(true))}
        />
      )}
    </QueryGate>
  );
}
