import { useRef } from 'react';
import { useServices } from '../../hooks/contexts';
import { openSheet } from '../../state/sheetStore';
import { showToast } from '../../state/toastStore';
import { ImportSheet } from './ImportSheet';

/**
 * Returns a function that lets the user pick a backup or a CSV file, then opens its import sheet.
 * Call it while no sheet is open, because iOS presents one modal at a time.
 */
export function useImportFile(): () => Promise<void> {
  const { files } = useServices();
  const isPickingRef = useRef(false);

  return async () => {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    try {
      const file = await files.pickFile();
      if (file !== null) {
        openSheet(<ImportSheet file={file} />);
      }
    } catch {
      showToast({ message: "Couldn't open your files — try again" });
    } finally {
      isPickingRef.current = false;
    }
  };
}
