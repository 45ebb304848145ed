// First, because every stylesheet reads the theme as its module loads.
import './src/ui/unistyles';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { keepOnDevice } from './src/platform/offline';

registerRootComponent(App);
keepOnDevice();
