import { msg } from '@lingui/core/macro';

import type { Alteration } from '../domain/records/correction';
import { dateText } from './dates';
import { appI18n } from './i18n';
import type { Voice } from './voice';

type ScoreChange = Pick<Alteration & { what: 'score' }, 'roundIndex' | 'from' | 'to'>;

export function scoreChangeText(name: string, change: ScoreChange, i18n = appI18n): string {
  const none = i18n._(msg({ message: 'none', context: 'score' }));
  const round = change.roundIndex + 1;
  const was = change.from ?? none;
  const score = change.to ?? none;
  return i18n._(msg`Round ${round}, ${name}: ${was} → ${score}`);
}

function renaming(was: string | null, name: string | null) {
  if (name === null) return msg`The name was removed`;
  return was === null ? msg`Named ${name}` : msg`Renamed from ${was} to ${name}`;
}

const PLAIN = {
  voided: msg`The game no longer counts`,
  restored: msg`The game counts again`,
  type: msg`The type of game changed`,
  players: msg`The players changed`,
  rounds: msg`The rounds changed`,
  seatEvents: msg`Re-entries, joins or leaves changed`,
  stake: msg`The stake or welfare changed`,
  rules: msg`The house rules changed`,
  split: msg`The prize is paid differently`,
  nets: msg`The amounts changed`,
  paid: msg`Marked as already paid`,
  unpaid: msg`Marked as still to be paid`,
};

/** One thing that a correction changes in a settled game. */
export function alterationText(alteration: Alteration, { i18n, nameOf }: Voice): string {
  switch (alteration.what) {
    case 'score':
      return scoreChangeText(nameOf(alteration.playerId), alteration, i18n);
    case 'name':
      return i18n._(renaming(alteration.from, alteration.to));
    case 'day': {
      const [was, day] = [dateText(alteration.from, i18n), dateText(alteration.to, i18n)];
      return i18n._(msg`Moved from ${was} to ${day}`);
    }
    case 'seat': {
      const [other, name] = [nameOf(alteration.fromId), nameOf(alteration.toId)];
      return i18n._(msg`${name} played in ${other}’s seat`);
    }
    default:
      return i18n._(PLAIN[alteration.what]);
  }
}
