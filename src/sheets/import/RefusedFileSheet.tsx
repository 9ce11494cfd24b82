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
  title: string;
  refusal: FileRefusal;
}

export function RefusedFileSheet({ title, refusal }: RefusedFileSheetProps): ReactElement {
  const announcement = `${refusal.title}. ${refusal.message}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  return (
    <SheetLayout
      title={title}
      footer={<Button label="OK" variant="secondary" onPress={closeSheet} />}
    >
      <MessageCard
        variant="inset"
        icon={FileX}
        iconColor={colors.textError}
        title={refusal.title}
        message={refusal.message}
      />
    </SheetLayout>
  );
}
