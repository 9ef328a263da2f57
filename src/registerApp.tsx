import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

const routeContext = require.context('./app');

export function registerApp(services: Services): void {
  void preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
