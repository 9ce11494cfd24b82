import type { TaggedRecord } from '../domain/records';
import { createUiStore } from './createUiStore';
import { showToast, useToastStore, type Toast } from './toastStore';

interface UndoState {
  deletions: TaggedRecord[];
  /** The toast that offers Undo for `deletions`. They can be undone only while it shows. */
  toast: Toast | null;
}

const useUndoStore = createUiStore<UndoState>({ deletions: [], toast: null });

export function offerUndo(message: string, deletions: TaggedRecord[], onUndo: () => void): void {
  const toast = { message, action: { label: 'Undo', onPress: onUndo } };
  useUndoStore.setState({ deletions, toast });
  showToast(toast);
}

export function getUndoableDeletions(): TaggedRecord[] {
  const { deletions, toast } = useUndoStore.getState();
  return toast === useToastStore.getState().toast ? deletions : [];
}
