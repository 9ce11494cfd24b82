import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SectionLabel } from '../../components/SectionLabel';
import type { LogItem } from '../../domain/logItems';
import type { Entry } from '../../domain/records';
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
  const listRef = useRef<FlashListRef<LogItem>>(null);
  const swipedRowRef = useRef<SwipeableMethods>(null);
  useScrollToTop(listRef);

  /** Closes the previously swiped row, so that at most one row offers Delete. */
  const setSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (row !== swipedRowRef.current) {
      swipedRowRef.current?.close();
      swipedRowRef.current = row;
    }
  }, []);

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
      <LogEntryRow
        entry={item.entry}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
        onEdit={editEntry}
        onDelete={deleteEntry}
        onSwipeStart={setSwipedRow}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      onScrollBeginDrag={() => setSwipedRow(null)}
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
