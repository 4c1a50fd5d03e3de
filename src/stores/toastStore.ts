import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: (Toast & { id: number }) | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

let lastToastId = 0;

/** Shows `toast` instead of the current one. */
export function showToast(toast: Toast): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...toast, id: lastToastId } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
