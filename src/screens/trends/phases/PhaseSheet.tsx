import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { buildChoices } from '../../../components/choices';
import { ErrorText } from '../../../components/ErrorText';
import { PHASE_KIND_LABELS, SAVE_FAILED_MESSAGE } from '../../../domain/labels';
import { findStartDateError } from '../../../domain/phaseForm';
import { createMetadata, type Phase, type PhaseKind } from '../../../domain/records';
import { PHASE_KINDS } from '../../../domain/schemas';
import { useServices, useToday } from '../../../hooks/contexts';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useSheetSubmit } from '../../../hooks/useSheetSubmit';
import { useWriteChanges } from '../../../hooks/useWriteChanges';
import { SheetLayout } from '../../../sheets/SheetLayout';
import { colors, spacing } from '../../../theme';

const KIND_CHOICES = buildChoices(PHASE_KINDS, PHASE_KIND_LABELS);

export interface PhaseSheetProps {
  /** Every stored phase. */
  phases: readonly Phase[];
  /** The phase to edit. Omit it to add one. */
  phase?: Phase;
}

export function PhaseSheet({ phases, phase }: PhaseSheetProps): ReactElement {
  const { clock, DateField } = useServices();
  const today = useToday();
  const writeChanges = useWriteChanges();
  const deleteRecord = useDeleteRecord();
  const [initial] = useState({ kind: phase?.kind ?? 'cut', startDate: phase?.startDate ?? today });
  const [kind, setKind] = useState<PhaseKind>(initial.kind);
  const [startDate, setStartDate] = useState(initial.startDate);
  const { submit, hasFailed } = useSheetSubmit(
    kind !== initial.kind || startDate !== initial.startDate,
  );
  const dateError = findStartDateError(startDate, { phases, editedPhase: phase, today });

  function savePhase(): Promise<void> {
    const record = { ...createMetadata(clock.getNow(), phase), kind, startDate };
    return writeChanges({ put: { phases: [record] } });
  }

  const footer = (
    <>
      {hasFailed && <ErrorText message={SAVE_FAILED_MESSAGE} />}
      <View style={styles.actions}>
        {phase && (
          <Button
            label="Delete"
            variant="destructiveSecondary"
            onPress={() => submit(() => deleteRecord({ collection: 'phases', record: phase }))}
            style={styles.action}
          />
        )}
        <Button
          label="Save"
          disabled={dateError !== null}
          onPress={() => submit(savePhase)}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <SheetLayout title={phase ? 'Edit phase' : 'New phase'} footer={footer}>
      <ChipGroup label="Kind" choices={KIND_CHOICES} value={kind} onChange={setKind} isJustified />
      <View style={styles.dateRow}>
        <AppText variant="bodyStrong">Start date</AppText>
        <DateField
          mode="date"
          label="Start date"
          value={startDate}
          maximumDate={today}
          onChange={setStartDate}
        />
      </View>
      {dateError === null ? (
        <AppText variant="caption" color={colors.textTertiary}>
          A phase lasts until the next one starts.
        </AppText>
      ) : (
        <ErrorText message={dateError} />
      )}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
