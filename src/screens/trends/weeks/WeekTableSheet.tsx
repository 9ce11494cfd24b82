import { useState, type ReactElement } from 'react';
import { buildChoices } from '../../../components/choices';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSettings } from '../../../hooks/contexts';
import { SheetLayout } from '../../../sheets/SheetLayout';
import { WeekTable } from '../../../sheets/WeekTable';
import { ChartNote } from '../ChartNote';
import type { TrendsData } from '../loadTrends';
import { describeRow, formatCells, getWeekColumns, type WeekSection } from './weekColumns';

const SECTION_LABELS: Record<WeekSection, string> = {
  body: 'Body',
  habits: 'Habits',
  health: 'Health',
};

const SECTION_NOTES: Record<WeekSection, string> = {
  body: 'Weekly averages, with the change from the week before. A dash means no data.',
  habits: 'Weeks run Monday to Sunday. A dash means no data, not zero.',
  health: 'Totals of the days that the health store has. A dash means no data.',
};

export interface WeekTableSheetProps {
  data: TrendsData;
}

export function WeekTableSheet({ data }: WeekTableSheetProps): ReactElement {
  const settings = useSettings();
  const [section, setSection] = useState<WeekSection>('body');
  const sections: WeekSection[] = settings.healthOverlay
    ? ['body', 'habits', 'health']
    : ['body', 'habits'];
  const columns = getWeekColumns(section, settings);

  return (
    <SheetLayout
      title="Week by week"
      isScrollable={false}
      footer={<ChartNote>{SECTION_NOTES[section]}</ChartNote>}
    >
      <SegmentedControl
        label="Figures"
        choices={buildChoices(sections, SECTION_LABELS)}
        value={section}
        onChange={setSection}
        isInset
      />
      <WeekTable
        weeks={data.weeks}
        header={[['Week of'], ...columns.map(({ title, subtitle }) => [title, subtitle])]}
        getCells={week => formatCells(columns, week)}
        describeWeek={week => describeRow(columns, week)}
      />
    </SheetLayout>
  );
}
