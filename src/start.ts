import './platform/plurals';
import './text/i18n';
import './ui/unistyles';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { followTheme } from './followTheme';
import { fetchDisplayFont } from './platform/font';
import { keepOnDevice } from './platform/offline';
import { openAndAttachBook } from './state/session/opening';
import { watchPremium } from './state/premium/watch';

void preventAutoHideAsync();
void openAndAttachBook();
followTheme();
watchPremium();
fetchDisplayFont();
keepOnDevice();
