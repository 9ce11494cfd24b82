import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { Pill } from '../../components/Pill';
import { SAVE_FAILED_MESSAGE } from '../../domain/labels';
import { useToday } from '../../hooks/contexts';
import type { IsoDate } from '../../utils/dates';
import { formatRelativeDate, formatTime } from '../../utils/formatDate';
import { SheetLayout } from '../SheetLayout';
import { EntryDatePanel, type EntryDatePanelProps } from './EntryDatePanel';

export interface EntrySheetLayoutProps extends EntryDatePanelProps {
  title: string;
  /** A question that takes the place of the form until it is answered. */
  prompt?: ReactNode;
  /** A validation message, pinned above `actions`. */
  error?: string | null;
  hasSaveFailed: boolean;
  actions: ReactNode;
  children: ReactNode;
}

function describeEntryDate(entryDate: EntryDatePanelProps['entryDate'], today: IsoDate): string {
  const day = formatRelativeDate(entryDate.date, today, 'dayMonth');
  if (!('time' in entryDate)) {
    return day;
  }
  return entryDate.isNow ? 'Now' : `${day}, ${formatTime(entryDate.time)}`;
}

/** The frame of the four entry sheets: the date control, questions, errors and actions. */
export function EntrySheetLayout({
  title,
  entryDate,
  prompt,
  error,
  hasSaveFailed,
  actions,
  children,
}: EntrySheetLayoutProps): ReactElement {
  const today = useToday();
  const [isDatePanelOpen, setIsDatePanelOpen] = useState(false);
  const dateLabel = describeEntryDate(entryDate, today);
  const message = entryDate.error ?? error ?? (hasSaveFailed ? SAVE_FAILED_MESSAGE : null);
  const errorText = message !== null && <ErrorText message={message} />;

  function toggleDatePanel(): void {
    // Above an open keyboard, the sheet would scroll past the panel to the focused input.
    Keyboard.dismiss();
    setIsDatePanelOpen(!isDatePanelOpen);
  }

  if (prompt) {
    return (
      <SheetLayout title={title} action={null}>
        {errorText}
        {prompt}
      </SheetLayout>
    );
  }
  return (
    <SheetLayout
      title={title}
      action={
        <Pill
          icon={Calendar}
          label={dateLabel}
          aria-label={`${dateLabel}, change date`}
          aria-expanded={isDatePanelOpen}
          isHighlighted={isDatePanelOpen}
          onPress={toggleDatePanel}
        />
      }
      footer={
        <>
          {errorText}
          {actions}
        </>
      }
    >
      {isDatePanelOpen && <EntryDatePanel entryDate={entryDate} />}
      {children}
    </SheetLayout>
  );
}
