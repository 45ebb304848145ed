import './platform/plurals';
import './text/i18n';
import './ui/unistyles';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { followTheme } from './followTheme';
import { fetchDisplayFont } from './platform/font';
import { keepOnDevice } from './platform/offline';
import { keepDailyCopies } from './state/backup/dailyCopy';
import { openAndAttachBook } from './state/session/opening';
import { watchPremium } from './state/premium/watch';

void preventAutoHideAsync();
void openAndAttachBook();
followTheme();
watchPremium();
keepDailyCopies();
fetchDisplayFont();
keepOnDevice();
