import type { FileRefusal } from '../fileKinds';

/** A file that is not a valid backup. `title` and `message` are shown to the user. */
export class BackupError extends Error implements FileRefusal {
  readonly title: string;

  constructor({ title, message }: FileRefusal) {
    super(message);
    this.name = 'BackupError';
    this.title = title;
  }
}
