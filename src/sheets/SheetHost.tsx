import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  cancelSheetDiscard,
  closeSheet,
  completeSheetClose,
  dismissSheet,
  DOUBLE_TAP_TIMEOUT_MS,
  unblockSheetTouches,
  useSheetStore,
} from '../state/sheetStore';
import { colors, MOTION_DURATION_MS, radius, SCREEN_MARGIN, spacing } from '../theme';
import { Prompt } from './Prompt';

const OPEN_ANIMATION = { duration: MOTION_DURATION_MS, dampingRatio: 1 };
const BACKDROP_PROPS = {
  role: 'button',
  'aria-label': 'Dismiss',
  // Without this, VoiceOver taps the backdrop's centre, which a tall sheet covers.
  onAccessibilityTap: dismissSheet,
} as const;

/** Presents the content that `openSheet` requests. */
export function SheetHost(): ReactElement {
  const { status, content, contentKey, isConfirmingDiscard, isTouchBlocked } = useSheetStore();
  const sheetRef = useRef<ActionSheetRef>(null);
  const insets = useSafeAreaInsets();
  const ignoresTouches = isTouchBlocked || status === 'closing';

  useEffect(() => {
    if (status === 'open') {
      sheetRef.current?.show();
    } else if (status === 'closing') {
      sheetRef.current?.hide();
    }
  }, [status]);

  useEffect(() => {
    if (isConfirmingDiscard) {
      Keyboard.dismiss();
    }
  }, [isConfirmingDiscard]);

  useEffect(() => {
    if (!isTouchBlocked) {
      return;
    }
    const timer = setTimeout(unblockSheetTouches, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isTouchBlocked]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={!ignoresTouches}
      headerAlwaysVisible
      overdrawEnabled={false}
      openAnimationConfig={OPEN_ANIMATION}
      // The library drops its own bottom inset on any keyboard event, even a suppressed keyboard.
      useBottomSafeAreaPadding={false}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.6}
      backdropProps={{ ...BACKDROP_PROPS, disabled: ignoresTouches }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      onRequestClose={dismissSheet}
      onClose={completeSheetClose}
    >
      <View
        // A flattened view has no native counterpart to receive VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={dismissSheet}
        style={[
          styles.body,
          ignoresTouches && styles.touchBlocked,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <View key={contentKey} style={isConfirmingDiscard ? styles.hidden : styles.body}>
          {content}
        </View>
        {isConfirmingDiscard && (
          <View style={styles.prompt}>
            <Prompt
              title="Discard what you entered?"
              message="It hasn't been saved."
              actions={[
                { label: 'Discard', variant: 'destructiveSecondary', onPress: closeSheet },
                { label: 'Keep editing', onPress: cancelSheetDiscard },
              ]}
            />
          </View>
        )}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.cardBackground,
  },
  indicator: { width: 40, height: 4, marginTop: spacing.sm, backgroundColor: colors.outline },
  body: { flexShrink: 1 },
  // `none` would stop an input from taking the focus on iOS.
  touchBlocked: { pointerEvents: 'box-only' },
  hidden: { display: 'none' },
  prompt: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md },
});
