import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../../components/ChipGroup';
import { buildChoices } from '../../../components/choices';
import { MEAL_SLOT_LABELS } from '../../../domain/labels';
import { createMetadata, type Meal } from '../../../domain/records';
import { MEAL_SLOTS } from '../../../domain/schemas';
import { useServices } from '../../../hooks/contexts';
import { useSheetSubmit } from '../../../hooks/useSheetSubmit';
import { useWriteChanges } from '../../../hooks/useWriteChanges';
import { EntryActions } from '../EntryActions';
import { EntrySheetLayout } from '../EntrySheetLayout';
import { NoteField } from '../NoteField';
import { useEntryNote } from '../useEntryNote';
import { useEntryTimestamp } from '../useEntryTimestamp';
import { PlanButtons } from './PlanButtons';

const SLOT_CHOICES = buildChoices(MEAL_SLOTS, MEAL_SLOT_LABELS);

export interface MealSheetProps {
  /** The meal to edit. Omit it to log a new one. */
  stored?: Meal;
}

export function MealSheet({ stored }: MealSheetProps): ReactElement {
  const { clock } = useServices();
  const writeChanges = useWriteChanges();
  const entryTimestamp = useEntryTimestamp(stored?.timestamp);
  const [slot, setSlot] = useState(stored?.slot ?? null);
  const note = useEntryNote(stored?.note);
  const { submit, hasFailed } = useSheetSubmit(note.hasChanges);

  function save(onPlan: boolean): void {
    if (entryTimestamp.error !== null || note.error !== null) {
      return;
    }
    const meal: Meal = {
      ...createMetadata(clock.getNow(), stored),
      timestamp: entryTimestamp.getTimestamp(),
      onPlan,
      slot,
      note: note.value,
    };
    submit(() => writeChanges({ put: { meals: [meal] } }));
  }

  const planButtons = <PlanButtons storedOnPlan={stored?.onPlan} onPress={save} />;
  return (
    <EntrySheetLayout
      title="Meal"
      entryDate={entryTimestamp}
      error={note.error}
      hasSaveFailed={hasFailed}
      actions={
        stored ? (
          <EntryActions
            stored={{ collection: 'meals', record: stored }}
            submit={submit}
            onSave={() => save(stored.onPlan)}
          />
        ) : (
          planButtons
        )
      }
    >
      <ChipGroup
        label="Meal slot (optional)"
        choices={SLOT_CHOICES}
        value={slot}
        onChange={pressed => setSlot(pressed === slot ? null : pressed)}
        isJustified
      />
      <NoteField note={note} />
      {stored && planButtons}
    </EntrySheetLayout>
  );
}
