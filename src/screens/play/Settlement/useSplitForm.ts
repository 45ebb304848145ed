import { useState } from 'react';

import { leaderOf, type Prize, type Split } from '../../../domain/game/pay/prize';
import { toDecimalText } from '../../../domain/money/format';
import { sumPaise, type Paise } from '../../../domain/money/paise';
import type { Refusal } from '../../../domain/refusal';
import { useMoney } from '../../../state/queries/settings';

const textsOf = (amounts: Record<string, Paise>) =>
  Object.fromEntries(Object.entries(amounts).map(([id, amount]) => [id, toDecimalText(amount, 2)]));

/** How a prize is to be paid, with any amounts as they were typed. */
export function useSplitForm(prize: Prize | null, first?: Split) {
  const money = useMoney();
  const [chosen, setMethod] = useState(first?.method);
  const [chosenId, setWinnerId] = useState(first?.method === 'winner' ? first.winnerId : null);
  const [texts, setTexts] = useState(textsOf(first?.method === 'manual' ? first.amounts : {}));
  // A change of rules can take away the split that was chosen, or put a player out.
  const method =
    prize?.splits.find((offered) => offered === chosen) ?? prize?.splits[0] ?? 'winner';
  const contends = (id: string | null) => prize?.contenders.some(({ playerId }) => playerId === id);
  const winnerId = contends(chosenId) ? chosenId : prize && leaderOf(prize);

  const typed = Object.entries(texts).filter(([id, text]) => contends(id) && text.trim() !== '');
  const amounts: Record<string, Paise> = {};
  const errors: Record<string, Refusal> = {};
  for (const [playerId, text] of typed) {
    const amount = money.parse(text);
    if (amount.ok) amounts[playerId] = amount.value;
    else errors[playerId] = amount.refusal;
  }

  const splits: Record<Split['method'], Split> = {
    winner: { method: 'winner', winnerId },
    equal: { method: 'equal' },
    drops: { method: 'drops' },
    manual: { method: 'manual', amounts },
  };
  const isManual = method === 'manual';
  const left = (prize?.amount ?? 0) - sumPaise(Object.values(amounts));
  const type = (playerId: string, text: string) => setTexts({ ...texts, [playerId]: text });
  return {
    split: splits[method],
    isTyped: isManual && typed.length > 0,
    isReadable: !isManual || Object.keys(errors).length === 0,
    winnerId,
    texts,
    left,
    errors,
    contends,
    setMethod,
    setWinnerId,
    type,
    giveRest: (playerId: string) =>
      type(playerId, toDecimalText((amounts[playerId] ?? 0) + left, 2)),
  };
}

export type SplitForm = ReturnType<typeof useSplitForm>;
