import { create } from 'zustand';
import { getErrorMessage } from '../lib/errors';

interface Toast {
  tone: 'success' | 'error' | 'info';
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(tone: Toast['tone'], message: string): void {
  useToastStore.setState({ toast: { tone, message } });
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
