import './platform/lazyImports';
import './platform/plurals';
import './ui/unistyles';

import { followTheme } from './followTheme';
import { fetchDisplayFont } from './platform/font';
import { keepOnDevice } from './platform/offline';
import { holdSplash } from './platform/splash';
import { fetchScreenAtAddress } from './screens/lazyScreen';
import { keepDailyCopies } from './state/backup/dailyCopy';
import { followLanguage } from './state/language';
import { openAndAttachBook } from './state/session/opening';
import { watchPremium } from './state/premium/watch';

holdSplash();
// First whatever has to be waited for, so that it is on its way while the rest runs.
// An app with no words has not started, and a browser's page then says so and keeps trying.
void followLanguage().then((hasWords) => hasWords && keepOnDevice());
void openAndAttachBook();
fetchDisplayFont();
fetchScreenAtAddress();
followTheme();
watchPremium();
keepDailyCopies();
