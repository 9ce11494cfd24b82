import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { colors, radius, spacing } from '../../theme';
import { HealthAccessNotice } from './HealthAccessNotice';
import { SUBTITLES, type HealthRowVariant } from './healthMessages';
import { useHealthOverlay } from './useHealthOverlay';

const TITLE = 'Health overlay';

export interface HealthOverlayRowProps {
  /** `settings` is a row of a `RowGroup`. `chart` has no icon or padding and sits inside a card. */
  variant: HealthRowVariant;
  /** The value of the drawn bars, such as "285 min this week". Omit it when none are drawn. */
  valueLine?: string;
}

/** The overlay's switch, with a line that explains its state. */
export function HealthOverlayRow({ variant, valueLine }: HealthOverlayRowProps): ReactElement {
  const { status, isOn, setOverlayEnabled, openSystemSettings } = useHealthOverlay();
  const hasValue = isOn && valueLine !== undefined;
  const subtitle = hasValue ? valueLine : SUBTITLES[variant][status];
  const overlaySwitch = (
    <Switch
      label={TITLE}
      isOn={isOn}
      disabled={status === 'unavailable'}
      onChange={setOverlayEnabled}
    />
  );

  return (
    <View>
      {variant === 'settings' ? (
        <ListRow
          icon={HeartPulse}
          iconColor={colors.seriesWeight}
          title={TITLE}
          subtitle={subtitle}
          trailing={overlaySwitch}
        />
      ) : (
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{TITLE}</AppText>
            <View style={styles.subtitle}>
              {hasValue && <View style={styles.legendDot} />}
              <AppText variant="caption" color={colors.textTertiary} style={styles.text}>
                {subtitle}
              </AppText>
            </View>
          </View>
          {overlaySwitch}
        </View>
      )}
      {(status === 'denied' || (status === 'empty' && !hasValue)) && (
        <View style={variant === 'settings' ? styles.settingsNotice : styles.chartNotice}>
          <HealthAccessNotice status={status} onOpenSettings={openSystemSettings} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  legendDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.seriesHealth,
  },
  settingsNotice: { paddingHorizontal: spacing.md + 2, paddingBottom: spacing.xs },
  // The link's touch target already leaves space under its label.
  chartNotice: { paddingTop: spacing.sm, marginBottom: -spacing.sm },
});
