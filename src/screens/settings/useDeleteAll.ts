import { useQueryClient } from '@tanstack/react-query';
import { DEFAULT_SETTINGS } from '../../domain/records';
import { useRepo, useServices, useSettings } from '../../hooks/contexts';
import { REPO_QUERY_KEY, SETTINGS_QUERY_KEY } from '../../hooks/queryClient';
import { resetUiStores } from '../../state/createUiStore';
import { useSheetStore } from '../../state/sheetStore';
import { yieldToUi } from '../../utils/slices';

/** The app cannot render without the open database and the settings. */
const RETAINED_QUERY_NAMES: unknown[] = [REPO_QUERY_KEY[0], SETTINGS_QUERY_KEY[0]];

/** The sheet's state is kept, because the presented sheet can close only from that state. */
function resetUiBehindSheet(): void {
  const sheetState = useSheetStore.getState();
  resetUiStores();
  useSheetStore.setState(sheetState);
}

/**
 * Returns a function that erases everything the app holds and returns it to first launch. It
 * rejects, with nothing changed, when the database cannot be erased.
 */
export function useDeleteAll(): () => Promise<void> {
  const { files, preferences } = useServices();
  const repo = useRepo();
  const settings = useSettings();
  const queryClient = useQueryClient();

  return async () => {
    // Rendering with the overlay off aborts a health sync, which could refill the erased cache.
    queryClient.setQueryData(SETTINGS_QUERY_KEY, { ...settings, healthOverlay: false });
    await yieldToUi();
    try {
      await repo.eraseAll();
    } catch (error) {
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
      throw error;
    }
    // The records are gone, so a failure from here on must not leave them on screen.
    await Promise.allSettled([preferences.clear(), files.deleteTemporaryFiles()]);
    queryClient.setQueryData(SETTINGS_QUERY_KEY, DEFAULT_SETTINGS);
    queryClient.removeQueries({
      predicate: ({ queryKey }) => !RETAINED_QUERY_NAMES.includes(queryKey[0]),
    });
    resetUiBehindSheet();
  };
}
