import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastBar } from '../components/ToastBar';
import { hideToast, TOAST_DURATION_MS, useToastStore } from '../state/toastStore';
import { SCREEN_MARGIN, spacing } from '../theme';

export interface ToastHostProps {
  tabBarHeight: number;
}

/** Shows the current toast above the tab bar, and hides it when its time is up. */
export function ToastHost({ tabBarHeight }: ToastHostProps): ReactElement | null {
  const { toast, toastKey } = useToastStore();

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) {
    return null;
  }
  return (
    <View style={[styles.host, { bottom: tabBarHeight + spacing.md }]}>
      <ToastBar key={toastKey} {...toast} durationMs={TOAST_DURATION_MS} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
