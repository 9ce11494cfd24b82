import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadoutText } from '../../components/charts/ReadoutText';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import { setCursorDay } from '../../state/trendsStore';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';

/** Holds a touch target, or two lines of an enlarged caption. */
const HEADER_HEIGHT = 48;

export interface CardHeaderProps {
  title: string;
  /** What the card's figures refer to. */
  caption: string;
  /** Turns the caption into a button that removes the cursor. */
  hasCursor: boolean;
}

/** Its height does not depend on the caption, so that a chart never moves under a drag. */
export function CardHeader({ title, caption, hasCursor }: CardHeaderProps): ReactElement {
  const captionText = (
    <ReadoutText
      variant={hasCursor ? 'captionStrong' : 'caption'}
      color={hasCursor ? colors.textPrimary : colors.textTertiary}
      align="right"
      numberOfLines={2}
      style={styles.caption}
    >
      {caption}
    </ReadoutText>
  );
  return (
    <View style={styles.header}>
      <SectionLabel role="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </SectionLabel>
      {hasCursor ? (
        <Touchable
          aria-label={`${caption}, clear selection`}
          onPress={() => setCursorDay(null)}
          style={styles.button}
        >
          {captionText}
          <X size={14} color={colors.textTertiary} />
        </Touchable>
      ) : (
        captionText
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginVertical: -spacing.md - 2,
  },
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flexShrink: 1 },
});
