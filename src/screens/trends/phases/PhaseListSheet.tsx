import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { MessageCard } from '../../../components/MessageCard';
import { QueryContent } from '../../../components/QueryContent';
import { RowGroup } from '../../../components/RowGroup';
import { PHASE_KIND_LABELS } from '../../../domain/labels';
import { computePhaseSpans, type PhaseSpan } from '../../../domain/phases';
import type { Phase } from '../../../domain/records';
import { useToday } from '../../../hooks/contexts';
import { useSheetQuery } from '../../../hooks/useRecordsQuery';
import { SheetLayout } from '../../../sheets/SheetLayout';
import { closeSheet, openSheet } from '../../../state/sheetStore';
import { selectTrendsRange } from '../../../state/trendsStore';
import { colors, phaseColors, spacing } from '../../../theme';
import { describePhaseSpan } from './describePhaseSpan';
import { PhaseSheet } from './PhaseSheet';

interface PhaseRowProps {
  span: PhaseSpan;
  onEdit: () => void;
}

function PhaseRow({ span, onEdit }: PhaseRowProps): ReactElement {
  const { id, kind } = span.phase;
  const title = PHASE_KIND_LABELS[kind];
  const dates = describePhaseSpan(span, useToday());

  function showPhase(): void {
    selectTrendsRange({ kind: 'phase', phaseId: id });
    closeSheet();
  }

  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ListRow
          icon={Flag}
          iconColor={phaseColors[kind]}
          title={title}
          subtitle={dates}
          trailing={null}
          onPress={showPhase}
        />
      </View>
      <IconButton
        icon={Pencil}
        label={`Edit ${title}, ${dates}`}
        variant="plain"
        color={colors.textSecondary}
        onPress={onEdit}
      />
    </View>
  );
}

function PhaseList({ phases }: { phases: Phase[] }): ReactElement {
  if (phases.length === 0) {
    return (
      <MessageCard
        icon={Flag}
        variant="inset"
        title="No phases yet"
        message="Record when a cut, bulk or maintenance phase started, and it shows as a band on your charts."
      />
    );
  }
  return (
    <>
      <AppText variant="caption" color={colors.textTertiary}>
        Choose a phase to chart its dates.
      </AppText>
      <RowGroup variant="inset">
        {computePhaseSpans(phases)
          .reverse()
          .map(span => (
            <PhaseRow
              key={span.phase.id}
              span={span}
              onEdit={() => openSheet(<PhaseSheet phases={phases} phase={span.phase} />)}
            />
          ))}
      </RowGroup>
    </>
  );
}

export function PhaseListSheet(): ReactElement {
  const query = useSheetQuery(['phases'], repo => repo.listRecords('phases'));
  const storedPhases = query.data;
  return (
    <SheetLayout
      title="Phases"
      footer={
        storedPhases && (
          <Button
            label="Add phase"
            icon={Plus}
            onPress={() => openSheet(<PhaseSheet phases={storedPhases} />)}
          />
        )
      }
    >
      <QueryContent query={query}>{phases => <PhaseList phases={phases} />}</QueryContent>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  choice: { flex: 1 },
});
