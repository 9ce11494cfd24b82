import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';

export interface PromptProps {
  title: string;
  message: string;
  /** Top to bottom. Put the harmless one last, where the second tap of a double tap lands. */
  actions: Pick<ButtonProps, 'label' | 'onPress' | 'variant'>[];
}

/** A question inside a sheet. */
export function Prompt({ title, message, actions }: PromptProps): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title} ${message}`),
    [title, message],
  );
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
