import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import type { Entry } from '../../domain/entry/describeEntry';
import type { LogItem } from '../../domain/logItems';
import { useServices, useToday } from '../../hooks/contexts';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { EditEntrySheet } from '../../sheets/entry/EditEntrySheet';
import { openSheet } from '../../state/sheetStore';
import { showToast } from '../../state/toastStore';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/formatDate';
import { LogEntryRow } from './LogEntryRow';

/** Lets the last row scroll clear of the undo bar. */
const BOTTOM_PADDING = 80;

export interface LogListProps {
  items: LogItem[];
  onEndReached: () => void;
}

function editEntry(entry: Entry): void {
  openSheet(<EditEntrySheet entry={entry} />);
}

export function LogList({ items, onEndReached }: LogListProps): ReactElement {
  const today = useToday();
  const { haptics } = useServices();
  const deleteRecord = useDeleteRecord();

  const deleteEntry = useCallback(
    (entry: Entry) =>
      deleteRecord(entry).then(
        () => haptics.playLightImpact(),
        () => showToast({ message: "Couldn't delete — try again" }),
      ),
    [deleteRecord, haptics],
  );

  function renderItem({ item }: ListRenderItemInfo<LogItem>): ReactElement {
    if (item.type === 'day') {
      return (
        <SectionLabel role="heading" style={styles.day}>
          {formatRelativeDate(item.date, today, 'long')}
        </SectionLabel>
      );
    }
    return (
      // The key stops a recycled cell from carrying an open swipe over to another entry.
      <LogEntryRow
        key={item.key}
        entry={item.entry}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
        onEdit={editEntry}
        onDelete={deleteEntry}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // A new or restored entry at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_PADDING },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
