import { SAVE_FAILED_MESSAGE } from '../domain/labels';
import type { Settings } from '../domain/records';
import { showToast } from '../state/toastStore';
import { useWriteChanges } from './useWriteChanges';

/** Returns a function that stores `settings` from a tab, and shows a toast when the write fails. */
export function useUpdateSettings(): (settings: Partial<Settings>) => Promise<void> {
  const writeChanges = useWriteChanges();
  return settings =>
    writeChanges({ settings }).catch(() => showToast({ message: SAVE_FAILED_MESSAGE }));
}
