import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { MessageCard } from './MessageCard';

export interface RetryCardProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function RetryCard({ title, message, onRetry }: RetryCardProps): ReactElement {
  return (
    <MessageCard icon={TriangleAlert} iconColor={colors.textError} title={title} message={message}>
      <Button label="Try again" icon={RotateCw} onPress={onRetry} style={styles.button} />
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', marginTop: spacing.sm },
});
