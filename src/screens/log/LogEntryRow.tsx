import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { getEntryIcon } from '../../components/entryIcons';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { describeEntry, type Entry } from '../../domain/entry/describeEntry';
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
}

function SwipeableEntry({
  entry,
  isFirstOfDay,
  isLastOfDay,
  onEdit,
  onDelete,
}: LogEntryRowProps): ReactElement {
  const [isSwiped, setIsSwiped] = useState(false);
  // Swipeable rebuilds its gesture when a callback changes, which must not happen during a drag.
  const revealDelete = useCallback(() => setIsSwiped(true), []);
  const hideDelete = useCallback(() => setIsSwiped(false), []);
  const { record } = entry;
  const time = 'timestamp' in record ? formatTime(getTimestampTime(record.timestamp)) : null;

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
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={revealDelete}
        onSwipeableClose={hideDelete}
        childrenContainerStyle={styles.row}
      >
        <ListRow
          {...getEntryIcon(entry)}
          {...describeEntry(entry, useSettings())}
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
