// First: stylesheets need the theme as they load, and the database opens while the rest does.
import './src/start';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from './src/App';

/** A browser starts SQLite's thread only while the page's is free, and React would hold that. */
const HEAD_START_MS = 25;

if (Platform.OS === 'web') setTimeout(() => registerRootComponent(App), HEAD_START_MS);
else registerRootComponent(App);
