import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Jar } from '../../components/Jar';
import { useServices } from '../../hooks/useServices';

/** Shown after a render error or a failed read of the device's storage. A restart keeps the queue. */
export function FatalErrorScreen() {
  const { platformAdapters } = useServices();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen>
      <EmptyState
        illustration={<Jar width={96} fillRatio={0.5} />}
        title="Kudojar needs a restart"
        message="Something went wrong. Your points and any changes waiting to be sent are safe."
      >
        <Button label="Restart" onPress={() => platformAdapters.device.restartApp()} />
      </EmptyState>
    </Screen>
  );
}
