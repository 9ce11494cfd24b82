import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { useImportFile } from '../../sheets/import/useImportFile';
import { colors, spacing } from '../../theme';

/** Today's empty state. */
export function WelcomeCard(): ReactElement {
  const importFile = useImportFile();
  return (
    <Card variant="hero" style={styles.card}>
      <BrandMark size={64} />
      <AppText variant="title" align="center">
        No entries yet. Log your first measurement.
      </AppText>
      <Pill icon={Download} label="Import your history" onPress={importFile} style={styles.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl + spacing.sm,
  },
  pill: { backgroundColor: colors.divider },
});
