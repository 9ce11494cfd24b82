import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { NewerDatabaseError } from '../../db/migrations';
import { RepoContext, SettingsContext, useServices } from '../../hooks/contexts';
import { REPO_QUERY_KEY, SETTINGS_QUERY_KEY } from '../../hooks/queryClient';
import { FailureScreen } from './FailureScreen';
import { StartupScreen } from './StartupScreen';

export interface DatabaseProviderProps {
  children: ReactNode;
}

/** Opens the database and reads the settings, then renders `children` with both in context. */
export function DatabaseProvider({ children }: DatabaseProviderProps): ReactElement {
  const services = useServices();
  const repoQuery = useQuery({ queryKey: REPO_QUERY_KEY, queryFn: () => services.openRepo() });
  const repo = repoQuery.data;
  const settingsQuery = useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: repo ? () => repo.getSettings() : skipToken,
  });

  if (repoQuery.error instanceof NewerDatabaseError) {
    return (
      <FailureScreen
        title="Your data is from a newer version"
        message="Update Beltline to open it. Nothing has been changed or erased."
        onRetry={() => repoQuery.refetch()}
      />
    );
  }
  const failedQuery = [repoQuery, settingsQuery].find(query => query.isError);
  if (failedQuery !== undefined) {
    return (
      <FailureScreen
        title="Couldn't open your data"
        message="Nothing has been changed or erased. If this keeps happening, check that the phone has free storage."
        onRetry={() => failedQuery.refetch()}
      />
    );
  }
  if (repo === undefined || settingsQuery.data === undefined) {
    return <StartupScreen />;
  }
  return (
    <RepoContext value={repo}>
      <SettingsContext value={settingsQuery.data}>{children}</SettingsContext>
    </RepoContext>
  );
}
