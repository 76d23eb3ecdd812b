import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app';
import type { Services } from '@/services/services';

export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }
  registerRootComponent(Root);
}
