import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button, type ButtonProps } from '../components/Button';
import { Card } from '../components/Card';
import { useAnnouncement } from '../components/useAnnouncement';
import { blockSheetTouches } from '../state/sheetStore';
import { colors, spacing } from '../theme';

export interface PromptProps {
  title: string;
  message: string;
  /** Top to bottom. The one that changes nothing goes last. */
  actions: Pick<ButtonProps, 'label' | 'onPress' | 'variant'>[];
}

/** A question inside a sheet. */
export function Prompt({ title, message, actions }: PromptProps): ReactElement {
  useAnnouncement(`${title} ${message}`);
  // A question swaps the buttons under the finger when it appears, changes and disappears.
  useEffect(() => {
    blockSheetTouches();
    return blockSheetTouches;
  }, [title]);

  return (
    <View style={styles.prompt}>
      <Card variant="inset" style={styles.question}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>{message}</AppText>
      </Card>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md },
  question: { gap: spacing.xs },
  actions: { gap: spacing.sm },
});
