import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { FileRefusal } from '../../domain/fileKinds';
import { closeSheet } from '../../state/sheetStore';
import { colors } from '../../theme';
import { SheetLayout } from '../SheetLayout';

export interface RefusedFileSheetProps {
  title: string;
  refusal: FileRefusal;
}

export function RefusedFileSheet({ title, refusal }: RefusedFileSheetProps): ReactElement {
  useAnnouncement(`${refusal.title}. ${refusal.message}`);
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
