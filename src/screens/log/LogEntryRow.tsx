import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { getEntryIcon } from '../../components/entryIcons';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { describeEntry } from '../../domain/entry/describeEntry';
import type { Entry } from '../../domain/records';
import { useSettings } from '../../hooks/contexts';
import { colors, MAX_COMPACT_FONT_SCALE, radius } from '../../theme';
import { formatTime } from '../../utils/formatDate';
import { getTimestampTime } from '../../utils/timestamps';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface LogEntryRowProps {
  entry: Entry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onEdit: (entry: Entry) => void;
  onDelete: (entry: Entry) => void;
  onSwipeStart: (row: SwipeableMethods | null) => void;
}

function SwipeableEntry({
  entry,
  isFirstOfDay,
  isLastOfDay,
  onEdit,
  onDelete,
  onSwipeStart,
}: LogEntryRowProps): ReactElement {
  const { record } = entry;
  const units = useSettings();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // FlashList reuses this component for other entries, which must not inherit an open swipe.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [record.id], () =>
    swipeableRef.current?.close(),
  );
  const time = 'timestamp' in record ? formatTime(getTimestampTime(record.timestamp)) : null;

  function startSwipe(): void {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View style={styles.deleteAction}>
        {isSwiped && (
          <Touchable onPress={() => onDelete(entry)} style={styles.deleteButton}>
            <Trash size={20} color={colors.textPrimary} />
            <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              Delete
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <View style={[styles.frame, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={() => setIsSwiped(false)}
        childrenContainerStyle={styles.row}
      >
        <ListRow
          // Without a key, the focus would follow a deleted entry's cell to its next entry.
          key={record.id}
          {...getEntryIcon(entry)}
          {...describeEntry(entry, units)}
          subtitleLineLimit={2}
          trailing={
            time && (
              <AppText
                variant="caption"
                color={colors.textTertiary}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {time}
              </AppText>
            )
          }
          accessibilityHint="Opens this entry to edit"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(entry)}
          // The release that ends a swipe can also arrive as a press.
          onPress={() => !isSwiped && onEdit(entry)}
        />
      </Swipeable>
    </View>
  );
}

export const LogEntryRow = memo(SwipeableEntry);

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { backgroundColor: colors.cardBackground },
  deleteAction: { width: 88 },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.destructiveBackground,
  },
});
