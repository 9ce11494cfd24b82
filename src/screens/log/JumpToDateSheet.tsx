import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { RowGroup } from '../../components/RowGroup';
import { useToday } from '../../hooks/contexts';
import { DateRow } from '../../sheets/DateRow';
import { SheetLayout } from '../../sheets/SheetLayout';
import { closeSheet } from '../../state/sheetStore';
import { addDays, DAYS_PER_YEAR, type IsoDate } from '../../utils/dates';

const SHORTCUTS = [
  { label: 'A week ago', dayCount: 7 },
  { label: '4 weeks ago', dayCount: 28 },
  { label: 'A year ago', dayCount: DAYS_PER_YEAR },
];

export interface JumpToDateSheetProps {
  initialDate: IsoDate;
  onJump: (date: IsoDate) => void;
}

export function JumpToDateSheet({ initialDate, onJump }: JumpToDateSheetProps): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(initialDate);

  function jump(): void {
    onJump(date);
    closeSheet();
  }

  return (
    <SheetLayout title="Jump to date" footer={<Button label="Show entries" onPress={jump} />}>
      <ChipGroup
        label="Shortcuts"
        choices={SHORTCUTS.map(({ label, dayCount }) => ({
          label,
          value: addDays(today, -dayCount),
        }))}
        value={date}
        onChange={setDate}
        isJustified
      />
      <RowGroup variant="inset">
        <DateRow label="Date" date={date} onChange={setDate} />
      </RowGroup>
    </SheetLayout>
  );
}
