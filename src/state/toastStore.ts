import { createUiStore } from './createUiStore';

export const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** Changes with each toast, which restarts its countdown. */
  toastKey: number;
}

export const useToastStore = createUiStore<ToastState>({ toast: null, toastKey: 0 });

/** Shows `toast` above the tab bar for `TOAST_DURATION_MS`, in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState(state => ({ toast, toastKey: state.toastKey + 1 }));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
