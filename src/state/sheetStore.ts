/**
 * The app has one bottom sheet whose content is swapped, because presenting a modal while another
 * is being dismissed can freeze iOS.
 */
import type { ReactElement } from 'react';
import { createUiStore } from './createUiStore';

/** The response to a swipe, a backdrop tap or Android's back button. */
export type DismissalPolicy = 'allow' | 'confirm' | 'block';

interface SheetState {
  status: 'closed' | 'open' | 'closing';
  content: ReactElement | null;
  /** Changes with `content`, so that new content starts with new component state. */
  contentKey: number;
  /** Content that was requested while the sheet was closing. */
  queuedContent: ReactElement | null;
  dismissalPolicy: DismissalPolicy;
  isConfirmingDiscard: boolean;
}

export const useSheetStore = createUiStore<SheetState>({
  status: 'closed',
  content: null,
  contentKey: 0,
  queuedContent: null,
  dismissalPolicy: 'allow',
  isConfirmingDiscard: false,
});

/** Opens the sheet with `content`, or replaces the content of the open sheet. */
export function openSheet(content: ReactElement): void {
  const { status, contentKey } = useSheetStore.getState();
  if (status === 'closing') {
    useSheetStore.setState({ queuedContent: content });
    return;
  }
  useSheetStore.setState({
    ...useSheetStore.getInitialState(),
    status: 'open',
    content,
    contentKey: contentKey + 1,
  });
}

/** Starts closing the sheet, whatever its dismissal policy. */
export function closeSheet(): void {
  if (useSheetStore.getState().status === 'open') {
    useSheetStore.setState({ status: 'closing' });
  }
}

/** Records the end of the closing animation, and opens any queued content. */
export function completeSheetClose(): void {
  const { queuedContent } = useSheetStore.getState();
  useSheetStore.setState({ status: 'closed', content: null });
  if (queuedContent !== null) {
    openSheet(queuedContent);
  }
}

/** Applies the dismissal policy to the user's request. Returns true when the sheet may close. */
export function requestSheetDismissal(): boolean {
  const { dismissalPolicy } = useSheetStore.getState();
  if (dismissalPolicy === 'confirm') {
    useSheetStore.setState({ isConfirmingDiscard: true });
  }
  return dismissalPolicy === 'allow';
}

export function cancelSheetDiscard(): void {
  useSheetStore.setState({ isConfirmingDiscard: false });
}
