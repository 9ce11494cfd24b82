import { useState } from 'react';
import { useServices, useSettings } from '../../hooks/contexts';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useHealthStore, type HealthAccessProblem } from '../../state/healthStore';
import { showToast } from '../../state/toastStore';

export type HealthOverlayStatus = HealthAccessProblem | 'off' | 'loading' | 'empty' | 'ready';

export interface HealthOverlay {
  status: HealthOverlayStatus;
  isOn: boolean;
  setOverlayEnabled: (isOn: boolean) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

function getReadStatus(hasRecentData: boolean | null): HealthOverlayStatus {
  if (hasRecentData === null) {
    return 'loading';
  }
  return hasRecentData ? 'ready' : 'empty';
}

/** The overlay's switch. Turning it on is the only action in the app that requests access. */
export function useHealthOverlay(): HealthOverlay {
  const { health, preferences } = useServices();
  const { healthOverlay } = useSettings();
  const updateSettings = useUpdateSettings();
  const { accessProblem, hasRecentData } = useHealthStore();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestOverlay(): Promise<void> {
    if ((await health.requestAccess()) === 'denied') {
      useHealthStore.setState({ accessProblem: 'denied' });
      return;
    }
    // The grant may differ from the last one, so all history is read again.
    await preferences.set('healthCoverage', null);
    useHealthStore.setState({ accessProblem: null, hasRecentData: null });
    await updateSettings({ healthOverlay: true });
  }

  async function setOverlayEnabled(isOn: boolean): Promise<void> {
    if (isRequesting) {
      return;
    }
    if (!isOn) {
      return updateSettings({ healthOverlay: false });
    }
    setIsRequesting(true);
    await requestOverlay().catch(() =>
      showToast({ message: "Couldn't turn on the overlay — try again" }),
    );
    setIsRequesting(false);
  }

  return {
    status: accessProblem ?? (healthOverlay ? getReadStatus(hasRecentData) : 'off'),
    isOn: healthOverlay || isRequesting,
    setOverlayEnabled,
    openSystemSettings: () =>
      health.openSettings().catch(() => showToast({ message: "Couldn't open system settings" })),
  };
}
