import type { Day } from '../../../domain/days';
import type { GameRecords } from '../../../domain/correction/gameRecords';
import { magnitude, negate, type Paise } from '../../../domain/money/paise';
import type { GameType } from '../../../domain/records/rules';
import { leftToAccountFor } from '../../../domain/settlement/resultGame';
import type { Money } from '../../../state/queries/settings';
import { amountText } from '../../money/AmountField';

/** A phone's number pad has no minus, so the sign is kept apart from the amount. */
export interface TypedNet {
  playerId: string;
  won: boolean;
  text: string;
}

export interface ResultForm {
  day: Day;
  name: string;
  type: GameType | null;
  lines: TypedNet[];
  /** Null until chosen: a wrong default would invent debts, or lose them. */
  alreadyPaid: boolean | null;
  restToWelfare: boolean;
}

export const blankForm = (day: Day): ResultForm => ({
  day,
  name: '',
  type: null,
  lines: [],
  alreadyPaid: null,
  restToWelfare: false,
});

export const blankLine = (playerId: string): TypedNet => ({ playerId, won: false, text: '' });

export const lineOf = ({ playerId, net }: { playerId: string; net: Paise }): TypedNet => ({
  playerId,
  won: net > 0,
  text: amountText(magnitude(net)),
});

export const formOf = ({ game, settlement }: GameRecords): ResultForm => ({
  day: game.day,
  name: game.name ?? '',
  type: game.type,
  lines: settlement.lines.map(lineOf),
  alreadyPaid: game.alreadyPaid,
  restToWelfare: settlement.welfareAmount > 0,
});

/** For the next game on the same page of the notebook. */
export const formAfter = (form: ResultForm): ResultForm => ({
  ...form,
  name: '',
  lines: form.lines.map(({ playerId }) => blankLine(playerId)),
  restToWelfare: false,
});

/** A sign that is typed or pasted in front goes to the switch. */
export function retyped(line: TypedNet, typed: string): TypedNet {
  const [, sign, text = typed] = /^\s*([-+−–])(.*)$/.exec(typed) ?? [];
  return { ...line, text, won: sign ? sign === '+' : line.won };
}

/** The nets typed so far, and what stands in the way of the others. A blank is never zero. */
export function readLines(lines: readonly TypedNet[], parse: Money['parse']) {
  const amounts = lines.map((line) => ({ ...line, amount: parse(line.text) }));
  const nets = amounts.flatMap(({ playerId, won, amount }) =>
    amount.ok ? { playerId, net: won ? amount.value : negate(amount.value) } : [],
  );
  const faults = amounts.flatMap(({ playerId, amount }) =>
    amount.ok ? [] : { playerId, refusal: amount.refusal },
  );
  return { nets, faults, left: leftToAccountFor(nets) };
}
