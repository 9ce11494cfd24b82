import type { ReactElement } from 'react';
import { useSettings } from '../hooks/contexts';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SheetHost } from '../sheets/SheetHost';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const { onboarded } = useSettings();
  return (
    <>
      {onboarded ? <TabNavigator /> : <OnboardingScreen />}
      <SheetHost />
    </>
  );
}
