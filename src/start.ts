import './ui/unistyles';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { followTheme } from './followTheme';
import { fetchDisplayFont } from './platform/font';
import { keepOnDevice } from './platform/offline';
import { openAndAttachBooks } from './state/opening';
import { watchPremium } from './state/premiumWatch';

void preventAutoHideAsync();
void openAndAttachBooks();
followTheme();
watchPremium();
fetchDisplayFont();
keepOnDevice();
