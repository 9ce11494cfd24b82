/**
 * The app has one bottom sheet whose content is swapped, because presenting a modal while another
 * is being dismissed can freeze iOS.
 */
import type { ReactElement } from 'react';
import { createUiStore } from './createUiStore';

/** The longest interval between the two taps of a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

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
  isTouchBlocked: boolean;
}

export const useSheetStore = createUiStore<SheetState>({
  status: 'closed',
  content: null,
  contentKey: 0,
  queuedContent: null,
  dismissalPolicy: 'allow',
  isConfirmingDiscard: false,
  isTouchBlocked: false,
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
    isTouchBlocked: true,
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

/**
 * Applies the dismissal policy to the user's request, and returns true when the sheet closes. A
 * request during the discard question cancels that question.
 */
export function dismissSheet(): boolean {
  const { dismissalPolicy, isConfirmingDiscard } = useSheetStore.getState();
  if (dismissalPolicy === 'allow') {
    closeSheet();
  } else if (dismissalPolicy === 'confirm') {
    useSheetStore.setState({ isConfirmingDiscard: !isConfirmingDiscard });
  }
  return dismissalPolicy === 'allow';
}

export function cancelSheetDiscard(): void {
  useSheetStore.setState({ isConfirmingDiscard: false });
}

/**
 * Makes the sheet ignore touches for `DOUBLE_TAP_TIMEOUT_MS`, so that the second tap of a double
 * tap cannot press a control that the first tap revealed.
 */
export function blockSheetTouches(): void {
  useSheetStore.setState({ isTouchBlocked: true });
}

export function unblockSheetTouches(): void {
  useSheetStore.setState({ isTouchBlocked: false });
}
