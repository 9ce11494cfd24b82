import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { dismissSheet } from '../state/sheetStore';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../theme';
import { SheetScrollView } from './SheetScrollView';

export interface SheetLayoutProps {
  title: string;
  /** The control beside the title. Defaults to a Close button. */
  action?: ReactNode;
  /** Stays pinned under the scrolling content. */
  footer?: ReactNode;
  /** False for a sheet whose content is its own scrolling list. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** The frame of every sheet: a title, scrolling content and a pinned footer. */
export function SheetLayout({
  title,
  action,
  footer,
  isScrollable = true,
  children,
}: SheetLayoutProps): ReactElement {
  const closeButton = <IconButton icon={X} label="Close" onPress={dismissSheet} />;
  return (
    <View style={styles.layout}>
      <View style={[styles.header, action ? styles.wrappingHeader : null]}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {action === undefined ? closeButton : action}
      </View>
      {isScrollable ? (
        <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
      ) : (
        <View style={[styles.layout, styles.content]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexShrink: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
  // At a large text size, a wide action moves under the title.
  wrappingHeader: { flexWrap: 'wrap', rowGap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md },
});
