import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import type { FileRefusal } from '../../domain/fileKinds';
import { closeSheet } from '../../state/sheetStore';
import { colors } from '../../theme';
import { SheetLayout } from '../SheetLayout';

export interface RefusedFileSheetProps {
  fileName: string;
  refusal: FileRefusal;
}

export function RefusedFileSheet({ fileName, refusal }: RefusedFileSheetProps): ReactElement {
  const { title, message } = refusal;
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );
  return (
    <SheetLayout
      title={`Import ${fileName}`}
      footer={<Button label="OK" variant="secondary" onPress={closeSheet} />}
    >
      <MessageCard
        variant="inset"
        icon={FileX}
        iconColor={colors.textError}
        title={title}
        message={message}
      />
    </SheetLayout>
  );
}
