import { zodResolver } from '@hookform/resolvers/zod';
import { entryFormSchema, type LocalEntry } from '@onetwo/domain/training/entry';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { EditorState } from '../../services/training/editEntries';
import { useDeleteDraft, useSaveDraft } from './useDrafts';

interface EntryFormController {
  form: UseFormReturn<LocalEntry>;
  /** Whether the form shows a draft from before it was opened. */
  isDraftRestored: boolean;
  /** Whether the latest change exists only in memory, because SQLite could not store it. */
  isDraftUnstored: boolean;
  discardDraft: () => void;
}

/** The editor's form, which stores every change as a draft. */
export function useEntryForm({ values, baseValues, hasDraft }: EditorState): EntryFormController {
  const form = useForm({ defaultValues: values, resolver: zodResolver(entryFormSchema) });
  const [isDraftRestored, setIsDraftRestored] = useState(hasDraft);
  const saveDraft = useSaveDraft();
  const deleteDraft = useDeleteDraft();
  const storeDraft = useEffectEvent(() => saveDraft.mutate(form.getValues()));

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // A reset names no field, and must not store the discarded draft again.
        callback: ({ name }) => name !== undefined && storeDraft(),
      }),
    [form],
  );

  function discardDraft(): void {
    deleteDraft.mutate(form.getValues('id'), {
      onSuccess: () => {
        form.reset(baseValues);
        setIsDraftRestored(false);
      },
    });
  }

  return { form, isDraftRestored, isDraftUnstored: saveDraft.isError, discardDraft };
}
