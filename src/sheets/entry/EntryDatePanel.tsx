import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useServices, useToday } from '../../hooks/contexts';
import { spacing } from '../../theme';
import { addDays } from '../../utils/dates';
import { DateRow } from '../DateRow';
import type { EntryDate } from './useEntryDate';
import type { EntryTimestamp } from './useEntryTimestamp';

export interface EntryDatePanelProps {
  entryDate: EntryDate | EntryTimestamp;
}

export function EntryDatePanel({ entryDate }: EntryDatePanelProps): ReactElement {
  const { DateField } = useServices();
  const today = useToday();
  return (
    <View style={styles.panel}>
      <ChipGroup
        label="Day"
        choices={[
          { value: today, label: 'Today' },
          { value: addDays(today, -1), label: 'Yesterday' },
        ]}
        value={entryDate.date}
        onChange={entryDate.setDate}
        isJustified
      />
      <RowGroup variant="inset">
        <DateRow label="Date" date={entryDate.date} onChange={entryDate.setDate} />
        {'time' in entryDate && (
          <ListRow
            title="Time"
            trailing={
              <DateField
                mode="time"
                label="Time"
                value={entryDate.time}
                onChange={entryDate.setTime}
              />
            }
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
});
