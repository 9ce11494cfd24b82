import {
  useCallback,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { spacing } from '../theme';

export interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A sheet's scrolling area. While the keyboard is open, it keeps the focused input in view. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || contentRef.current === null) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const hiddenHeight = top + height + spacing.xl - viewportHeightRef.current;
        scrollRef.current?.scrollTo({ y: Math.max(0, hiddenHeight) });
      },
    );
  }, []);

  // On iOS the sheet shrinks before the keyboard counts as visible, and on Android after.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function updateViewportHeight(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    revealFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollRef}
      // A hardware keyboard can then scroll content that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={updateViewportHeight}
      onContentSizeChange={revealFocusedInput}
      style={styles.scroll}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1 },
});
