import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../theme';
import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

export interface ScreenProps {
  title: string;
  /** A small label above the title. */
  overline?: string;
  /** A control beside the title. */
  action?: ReactNode;
  /** Stays above the tab bar while the content scrolls. */
  footer?: ReactNode;
  /** False for a screen whose content is its own scrolling list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a tab: safe area, title, margins and the gap between cards. */
export function Screen({
  title,
  overline,
  action,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const content = (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          {overline !== undefined && <SectionLabel>{overline}</SectionLabel>}
          <AppText
            role="heading"
            variant="screenTitle"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
        {action}
      </View>
      {children}
    </>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isScrollable ? (
        <ScrollView contentContainerStyle={[styles.content, styles.scrollContent]}>
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{content}</View>
      )}
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { gap: spacing.md - 2, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
  scrollContent: { paddingBottom: spacing.md },
  fixedContent: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
