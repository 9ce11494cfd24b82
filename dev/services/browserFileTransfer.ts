import type { FileTransfer, OutgoingFile, PickedFile } from '../../src/services/FileTransfer';

async function downloadFile({ name, mimeType, text }: OutgoingFile): Promise<'shared'> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
  return 'shared';
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    getSizeBytes: async () => file.size,
    readText: () => file.text(),
    release: async () => {},
  };
}

function chooseFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.click();
  });
}

/** A download stands in for the share sheet, and the browser's file chooser for the picker. */
export const browserFileTransfer: FileTransfer = {
  shareFile: downloadFile,
  pickFile: chooseFile,
  deleteTemporaryFiles: async () => {},
};
