import Eye from 'lucide-react-native/icons/eye';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SheetLayout } from '../../sheets/SheetLayout';
import { colors, spacing } from '../../theme';

export function AboutSheet(): ReactElement {
  return (
    <SheetLayout title="About">
      <View style={styles.identity}>
        <BrandMark size={56} />
        <View>
          <AppText variant="title">Beltline</AppText>
          <AppText variant="caption" color={colors.textTertiary}>
            Version {version}
          </AppText>
        </View>
      </View>
      <RowGroup variant="inset">
        <ListRow
          icon={WifiOff}
          title="No network use"
          subtitle="Beltline makes no network requests. There is no account, cloud, analytics, advertising or tracking."
        />
        <ListRow
          icon={HardDrive}
          title="An export is your only copy"
          subtitle="Your data is left out of iCloud and Android backups. If this phone is lost, anything you haven't exported is lost with it."
        />
        <ListRow
          icon={HeartPulse}
          title="Health data is read only"
          subtitle="With the overlay on, Beltline reads exercise minutes and active energy. It never writes to your health store."
        />
        <ListRow
          icon={Eye}
          title="A record, not a coach"
          subtitle="Beltline shows your numbers and how they line up. The decisions are yours."
        />
      </RowGroup>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
