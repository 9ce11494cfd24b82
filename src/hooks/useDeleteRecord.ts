import { useCallback } from 'react';
import { isDateTaken } from '../db/queries';
import { describeDeletions, groupByCollection, isConflict } from '../domain/deletions';
import { RECORD_NOUNS } from '../domain/labels';
import type { TaggedRecord } from '../domain/records';
import { hideToast, showToast } from '../state/toastStore';
import { getUndoableDeletions, offerUndo } from '../state/undoStore';
import { useRepo } from './contexts';
import { useWriteChanges } from './useWriteChanges';

/**
 * Returns a function that deletes a record at once and offers Undo. Deletions made while Undo is
 * on offer are undone together. The function rejects when the write fails.
 */
export function useDeleteRecord(): (deletion: TaggedRecord) => Promise<void> {
  const repo = useRepo();
  const writeChanges = useWriteChanges();

  const restoreRecords = useCallback(
    async function restore(deletions: TaggedRecord[]): Promise<void> {
      hideToast();
      try {
        // A mood or phase that was saved since the deletion keeps its date.
        const takenFlags = await Promise.all(deletions.map(item => isDateTaken(repo, item)));
        await writeChanges({
          put: groupByCollection(deletions.filter((_, index) => !takenFlags[index])),
        });
        const skipped = deletions.find((_, index) => takenFlags[index]);
        if (skipped !== undefined) {
          showToast({ message: `That day has a newer ${RECORD_NOUNS[skipped.collection]}.` });
        }
      } catch {
        offerUndo("Couldn't restore — try again", deletions, () => restore(deletions));
      }
    },
    [repo, writeChanges],
  );

  return useCallback(
    async deletion => {
      await writeChanges({ remove: { [deletion.collection]: [deletion.record.id] } });
      const earlier = getUndoableDeletions().filter(other => !isConflict(other, deletion));
      const deletions = [...earlier, deletion];
      offerUndo(describeDeletions(deletions), deletions, () => restoreRecords(deletions));
    },
    [writeChanges, restoreRecords],
  );
}
