import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

export interface LoadingIndicatorProps {
  message?: string;
}

export function LoadingIndicator({ message }: LoadingIndicatorProps): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message ?? 'Loading'} color={colors.brand} />
      {message !== undefined && (
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 160, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
