import { Linking } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../lib/i18n';
import type { IconName } from '../lib/iconName';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
}

export interface SheetAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface ActionSheet {
  title?: string;
  actions: SheetAction[];
  /** Called when the sheet closes without an action being chosen. */
  onCancel?: () => void;
}

interface DialogState {
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  actionSheet: ActionSheet | null;
}

export const useDialogStore = create<DialogState>(() => ({
  confirmation: null,
  actionSheet: null,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useDialogStore.getState();
  useDialogStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

/** Resolves with whether the user confirmed. A question that is still open is cancelled. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => {
    useDialogStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}

export function confirmDeletion(title: string, message?: string): Promise<boolean> {
  const confirmLabel = i18n.t('common.actions.delete');
  return confirmAction({ title, message, confirmLabel, isDestructive: true });
}

export function showActionSheet(actionSheet: ActionSheet): void {
  useDialogStore.setState({ actionSheet });
}

/** Closes the action sheet, then runs `chosenAction`, or `onCancel` if there is none. */
export function closeActionSheet(chosenAction?: SheetAction): void {
  const { actionSheet } = useDialogStore.getState();
  useDialogStore.setState({ actionSheet: null });
  (chosenAction?.onPress ?? actionSheet?.onCancel)?.();
}

/** Says what a refused permission is for, and offers the system settings. */
export async function explainDeniedPermission(title: string, message: string): Promise<void> {
  const confirmLabel = i18n.t('common.actions.openSettings');
  if (await confirmAction({ title, message, confirmLabel, icon: 'lock-outline' })) {
    await Linking.openSettings();
  }
}
