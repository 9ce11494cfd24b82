import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../theme';
import { DENIED_MESSAGE, EMPTY_HINT } from './healthMessages';

export interface HealthAccessNoticeProps {
  status: 'denied' | 'empty';
  onOpenSettings: () => void;
}

/** Says why the overlay has no data, and links to the system screen that controls access. */
export function HealthAccessNotice({
  status,
  onOpenSettings,
}: HealthAccessNoticeProps): ReactElement {
  return (
    <>
      {status === 'denied' ? (
        <ErrorText message={DENIED_MESSAGE} />
      ) : (
        <AppText variant="caption" color={colors.textSecondary}>
          {EMPTY_HINT}
        </AppText>
      )}
      <Touchable onPress={onOpenSettings} style={styles.link}>
        <AppText variant="bodyStrong" color={colors.brand} style={styles.linkLabel}>
          Open health settings
        </AppText>
        <ArrowUpRight size={16} color={colors.brand} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  linkLabel: { flexShrink: 1 },
});
