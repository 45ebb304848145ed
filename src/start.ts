import './platform/lazyImports';
import './platform/plurals';
import './ui/unistyles';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { followTheme } from './followTheme';
import { fetchDisplayFont } from './platform/font';
import { keepOnDevice } from './platform/offline';
import { keepDailyCopies } from './state/backup/dailyCopy';
import { followLanguage } from './state/language';
import { openAndAttachBook } from './state/session/opening';
import { watchPremium } from './state/premium/watch';

void preventAutoHideAsync();
void openAndAttachBook();
followTheme();
watchPremium();
keepDailyCopies();
fetchDisplayFont();
// An app with no words has not started, and a browser's page then says so and keeps trying.
void followLanguage().then((hasWords) => hasWords && keepOnDevice());
