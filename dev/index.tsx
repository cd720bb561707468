import '@/styles/unistyles';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '@/App';
import { devServices } from './dev-services';
import { DevMenu } from './menu/DevMenu';

function DevApp(): ReactNode {
  return (
    <App services={devServices}>
      <DevMenu />
    </App>
  );
}

registerRootComponent(DevApp);
