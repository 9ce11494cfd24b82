import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Finding } from '../../domain/insights/findings';
import { getSignificanceLabel } from '../../domain/insights/findingText';
import { applyOpacity, colors, radius, spacing } from '../../theme';

export interface SignificanceBadgeProps {
  finding: Finding;
}

export function SignificanceBadge({ finding }: SignificanceBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, finding.isSignificant && styles.significant]}>
      <AppText
        variant="footnoteStrong"
        color={finding.isSignificant ? colors.brand : colors.textSecondary}
      >
        {getSignificanceLabel(finding)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.small - 2,
    backgroundColor: colors.controlBackground,
  },
  significant: { backgroundColor: applyOpacity(colors.brand, 0.14) },
});
