import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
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

/** A sheet's scrolling area. When the keyboard shrinks it, it keeps the focused input in view. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!Keyboard.isVisible() || contentRef.current === null) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top + height + spacing.xl - viewportHeight) }),
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      // A hardware keyboard can then scroll content that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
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
