import { useRef, useState } from 'react';
import { closeSheet } from '../state/sheetStore';
import { useServices } from './contexts';
import { useSheetDismissal } from './useSheetDismissal';

/** `pending` means that the task stopped to ask a question and wrote nothing. */
export type SubmitOutcome = 'done' | 'pending';

export interface SheetSubmit {
  /**
   * Runs `task`, then plays the haptic and closes the sheet unless it resolves to `pending`. When
   * it rejects, the sheet stays open and `hasFailed` is set. Calls are ignored while a task runs
   * and after one has closed the sheet, so a double tap saves once.
   */
  submit: (task: () => Promise<SubmitOutcome | void>) => Promise<void>;
  hasFailed: boolean;
}

/** While `hasUnsavedInput` is true, dismissing the sheet asks before it discards the input. */
export function useSheetSubmit(hasUnsavedInput: boolean): SheetSubmit {
  const { haptics } = useServices();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  // Two presses can arrive before React renders the new status.
  const isLockedRef = useRef(false);

  const idlePolicy = hasUnsavedInput ? 'confirm' : 'allow';
  useSheetDismissal(status === 'running' ? 'block' : idlePolicy);

  async function submit(task: () => Promise<SubmitOutcome | void>): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setStatus('running');
    try {
      if ((await task()) !== 'pending') {
        haptics.playLightImpact();
        closeSheet();
        return;
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    isLockedRef.current = false;
  }

  return { submit, hasFailed: status === 'failed' };
}
