import type { FileRefusal } from '../fileKinds';

const EXCERPT_LENGTH = 40;

/** A file that is not a valid backup. `title` and `message` are shown to the user. */
export class BackupError extends Error implements FileRefusal {
  readonly title: string;

  constructor({ title, message }: FileRefusal) {
    super(message);
    this.name = 'BackupError';
    this.title = title;
  }
}

/** Quotes the start of `text` for an error message, escaped as it is in the file. */
export function formatExcerpt(text: string): string {
  const escapedText = JSON.stringify(text.slice(0, EXCERPT_LENGTH)).slice(1, -1);
  return `“${escapedText}${text.length > EXCERPT_LENGTH ? '…' : ''}”`;
}
