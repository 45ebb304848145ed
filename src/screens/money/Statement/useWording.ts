import { useSettings } from '../../../state/queries/settings';
import { appI18n } from '../../../text/i18n';
import type { Wording } from '../../../text/statement/figures';

/** Words a statement's figures for the screen, whose language need not be that of what is shared. */
export const useWording = (): Wording => ({ i18n: appI18n, currency: useSettings().currency });
