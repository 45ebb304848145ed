// First: stylesheets need the theme as they load, and the database opens while the rest does.
import './src/start';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from './src/App';

// A browser starts SQLite's thread only between two of the page's tasks.
if (Platform.OS === 'web') setTimeout(() => registerRootComponent(App));
else registerRootComponent(App);
