import { DATABASE_VERSION, NewerDatabaseError } from '../../src/db/migrations';
import type { Repo } from '../../src/db/Repo';

export const FAULTS = [
  'none',
  'open-fails',
  'open-hangs',
  'newer-version',
  'read-fails',
  'read-hangs',
  'write-fails',
] as const;

type Fault = (typeof FAULTS)[number];
type RepoOpener = () => Promise<Repo>;

function fail(): Promise<never> {
  return Promise.reject(new Error('Injected database fault.'));
}

function hang(): Promise<never> {
  return new Promise(() => {});
}

/** Wraps `openRepo` so that the app's loading and error states can be seen. */
export function injectFault(fault: Fault, openRepo: RepoOpener): RepoOpener {
  function overrideMethods(overrides: Partial<Repo>): RepoOpener {
    return async () => Object.assign(await openRepo(), overrides);
  }

  switch (fault) {
    case 'none':
      return openRepo;
    case 'open-fails':
      return fail;
    case 'open-hangs':
      return hang;
    case 'newer-version':
      return () => Promise.reject(new NewerDatabaseError(DATABASE_VERSION + 1));
    case 'read-fails':
      return overrideMethods({ listRecords: fail, listDates: fail });
    case 'read-hangs':
      return overrideMethods({ listRecords: hang, listDates: hang });
    case 'write-fails':
      return overrideMethods({ write: fail, eraseAll: fail });
  }
}
