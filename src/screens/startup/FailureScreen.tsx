import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RetryCard, type RetryCardProps } from '../../components/RetryCard';
import { SCREEN_MARGIN } from '../../theme';

/** Replaces the whole app after an error that leaves nothing else to show. */
export function FailureScreen(props: RetryCardProps): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <RetryCard {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
