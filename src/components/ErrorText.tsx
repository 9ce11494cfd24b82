import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface ErrorTextProps {
  message: string;
}

/** An inline error. Screen readers announce it when it appears. */
export function ErrorText({ message }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <CircleAlert size={16} color={colors.textError} />
      <AppText role="alert" variant="captionStrong" color={colors.textError} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
