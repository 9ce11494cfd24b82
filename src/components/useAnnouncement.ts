import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes screen readers speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
