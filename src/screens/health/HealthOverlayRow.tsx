import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LegendLabel } from '../../components/charts/LegendLabel';
import { ListRow } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { colors, spacing } from '../../theme';
import { HealthAccessNotice } from './HealthAccessNotice';
import { SUBTITLES, type HealthRowVariant } from './healthMessages';
import { useHealthOverlay } from './useHealthOverlay';

const TITLE = 'Health overlay';

export interface HealthOverlayRowProps {
  /** `settings` is a row of a `RowGroup`. `chart` has no icon or padding and sits inside a card. */
  variant: HealthRowVariant;
  /** For `chart`: the bar's value, such as "285 min this week". Omit it when there is no data. */
  valueLine?: string;
}

/** The overlay's switch, with a line that explains its state. */
export function HealthOverlayRow({ variant, valueLine }: HealthOverlayRowProps): ReactElement {
  const { status, isOn, setOverlayEnabled, openSystemSettings } = useHealthOverlay();
  const hasValue = isOn && valueLine !== undefined;
  const subtitle = SUBTITLES[variant][status];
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
            {hasValue ? (
              <LegendLabel color={colors.seriesHealth} label={valueLine} />
            ) : (
              <AppText variant="caption" color={colors.textTertiary}>
                {subtitle}
              </AppText>
            )}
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
  settingsNotice: { paddingHorizontal: spacing.md + 2, paddingBottom: spacing.xs },
  // The link's touch target already leaves space under its label.
  chartNotice: { paddingTop: spacing.sm, marginBottom: -spacing.sm },
});
