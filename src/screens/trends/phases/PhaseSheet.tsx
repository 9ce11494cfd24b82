import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { buildChoices } from '../../../components/choices';
import { ErrorText } from '../../../components/ErrorText';
import { RowGroup } from '../../../components/RowGroup';
import { PHASE_KIND_LABELS, SAVE_FAILED_MESSAGE } from '../../../domain/labels';
import { validateUniqueStart } from '../../../domain/phases';
import { createMetadata, type Phase, type PhaseKind } from '../../../domain/records';
import { PHASE_KINDS } from '../../../domain/schemas';
import { useServices, useToday } from '../../../hooks/contexts';
import { useSheetSubmit } from '../../../hooks/useSheetSubmit';
import { useWriteChanges } from '../../../hooks/useWriteChanges';
import { DateRow } from '../../../sheets/DateRow';
import { EntryActions } from '../../../sheets/entry/EntryActions';
import { useEntryDate } from '../../../sheets/entry/useEntryDate';
import { SheetLayout } from '../../../sheets/SheetLayout';
import { colors } from '../../../theme';

const KIND_CHOICES = buildChoices(PHASE_KINDS, PHASE_KIND_LABELS);

export interface PhaseSheetProps {
  /** Every stored phase. */
  phases: readonly Phase[];
  /** The phase to edit. Omit it to add one. */
  phase?: Phase;
}

export function PhaseSheet({ phases, phase }: PhaseSheetProps): ReactElement {
  const { clock } = useServices();
  const today = useToday();
  const writeChanges = useWriteChanges();
  const initialKind = phase?.kind ?? 'cut';
  const [kind, setKind] = useState<PhaseKind>(initialKind);
  const { date: startDate, setDate, error } = useEntryDate(phase?.startDate);
  const { submit, hasFailed } = useSheetSubmit(
    kind !== initialKind || startDate !== (phase?.startDate ?? today),
  );
  const dateError = error ?? validateUniqueStart(startDate, phases, phase?.id);

  function savePhase(): void {
    if (dateError === null) {
      const record = { ...createMetadata(clock.getNow(), phase), kind, startDate };
      submit(() => writeChanges({ put: { phases: [record] } }));
    }
  }

  return (
    <SheetLayout
      title={phase ? 'Edit phase' : 'New phase'}
      footer={
        <>
          {hasFailed && <ErrorText message={SAVE_FAILED_MESSAGE} />}
          <EntryActions
            stored={phase && { collection: 'phases', record: phase }}
            submit={submit}
            onSave={savePhase}
          />
        </>
      }
    >
      <ChipGroup label="Kind" choices={KIND_CHOICES} value={kind} onChange={setKind} isJustified />
      <RowGroup variant="inset">
        <DateRow label="Start date" date={startDate} onChange={setDate} />
      </RowGroup>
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
