import './ui/unistyles';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { followTheme } from './followTheme';
import { fetchDisplayFont } from './platform/font';
import { keepOnDevice } from './platform/offline';
import { openAndAttachBooks } from './state/session/opening';
import { watchPremium } from './state/premium/watch';

void preventAutoHideAsync();
void openAndAttachBooks();
followTheme();
watchPremium();
fetchDisplayFont();
keepOnDevice();
