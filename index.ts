import './src/styles/unistyles';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createProductionServices } from './src/production-services';

const services = createProductionServices();

registerRootComponent(() => createElement(App, { services }));
