import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { openSheet } from '../../state/sheetStore';
import { colors } from '../../theme';
import { HealthOverlayRow } from '../health/HealthOverlayRow';
import { AboutSheet } from './AboutSheet';
import { DataSection } from './DataSection';
import { DeleteAllSheet } from './DeleteAllSheet';
import { UnitsSection } from './UnitsSection';
import { useLastExport } from './useLastExport';

export function SettingsScreen(): ReactElement {
  const lastExport = useLastExport().description;
  return (
    <Screen title="Settings">
      <UnitsSection />
      <RowGroup>
        <HealthOverlayRow variant="settings" />
      </RowGroup>
      <DataSection />
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          iconColor={colors.textTertiary}
          title="About"
          subtitle="No network use"
          aria-label="About"
          onPress={() => openSheet(<AboutSheet />)}
        />
        <ListRow
          icon={Trash2}
          iconColor={colors.textError}
          title="Delete all data"
          titleColor={colors.textError}
          trailing={null}
          aria-label="Delete all data"
          onPress={() => openSheet(<DeleteAllSheet lastExport={lastExport} />)}
        />
      </RowGroup>
    </Screen>
  );
}
