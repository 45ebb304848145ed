import { messages } from '../../src/text/catalogs/en';
import { appI18n, catalogOf } from '../../src/text/i18n';

appI18n.loadAndActivate(catalogOf('en', messages));
