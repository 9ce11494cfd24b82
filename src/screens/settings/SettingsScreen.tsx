import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { openSheet } from '../../state/sheetStore';
import { colors } from '../../theme';
import { AboutSheet } from './AboutSheet';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <UnitsSection />
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          iconColor={colors.textTertiary}
          title="About"
          subtitle="No network use"
          aria-label="About"
          onPress={() => openSheet(<AboutSheet />)}
        />
      </RowGroup>
    </Screen>
  );
}
