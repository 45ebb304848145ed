import { findRecord } from '../db/read';
import { withDefaults } from '../domain/game/prefill';
import { checkRules } from '../domain/game/rules';
import { parseCurrency, parsePayTo, parseUpiId } from '../domain/input/text';
import { put } from '../domain/records/changes';
import type { GameType, Rules } from '../domain/records/rules';
import { DEFAULT_SETTINGS, type Settings } from '../domain/records/settings';
import { accept, refuse, type Result } from '../domain/result';
import type { Language } from '../text/languages';
import { transact, type Action, type Context } from './context';

const changeSettings = (
  context: Context,
  decide: (settings: Settings) => Result<Partial<Settings>>,
) =>
  transact(context, async () => {
    const stored = await findRecord(context.db, 'settings', 'settings');
    const settings = stored ?? DEFAULT_SETTINGS;
    const fields = decide(settings);
    return fields.ok ? accept([put('settings', { ...settings, ...fields.value }, stored)]) : fields;
  });

export const setCurrency: Action<{ currency: string }> = (context, input) =>
  changeSettings(context, () => {
    const currency = parseCurrency(input.currency);
    return currency.ok ? accept({ currency: currency.value }) : currency;
  });

export const setCashBoxUpiId: Action<{ upiId: string }> = (context, input) =>
  changeSettings(context, () => {
    const upiId = parseUpiId(input.upiId);
    return upiId.ok ? accept({ cashBoxUpiId: upiId.value }) : upiId;
  });

export const setCashBoxPayTo: Action<{ payTo: string }> = (context, input) =>
  changeSettings(context, () => {
    const payTo = parsePayTo(input.payTo);
    return payTo.ok ? accept({ cashBoxPayTo: payTo.value }) : payTo;
  });

export const setSharedLanguage: Action<{ language: Language | null }> = (context, { language }) =>
  changeSettings(context, () => accept({ language }));

export const setDefaultRules: Action<{ type: GameType; rules: Rules }> = (
  context,
  { type, rules },
) =>
  changeSettings(context, (settings) => {
    const refusal = checkRules(type, rules);
    return refusal ? refuse(refusal) : accept(withDefaults(settings, type, rules));
  });
