import { useEffect } from 'react';
import { useSheetStore, type DismissalPolicy } from '../state/sheetStore';

/** Sets how the open sheet responds when the user dismisses it. */
export function useSheetDismissal(dismissalPolicy: DismissalPolicy): void {
  useEffect(() => {
    useSheetStore.setState({ dismissalPolicy });
    return () => useSheetStore.setState({ dismissalPolicy: 'allow' });
  }, [dismissalPolicy]);
}
