// First: stylesheets need the theme as they load, and the database opens while the rest does.
import './src/start';

import { registerRootComponent } from 'expo';

import { App } from './src/App';

registerRootComponent(App);
