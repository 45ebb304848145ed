import { useState } from 'react';

import { leaderOf, type Prize, type Split } from '../../../domain/game/pay/prize';
import type { Paise } from '../../../domain/money/paise';
import type { Refusal } from '../../../domain/refusal';
import { useMoney } from '../../../state/queries/settings';

/** How a prize is to be paid, with any amounts as they were typed. */
export function useSplitForm(prize: Prize | null) {
  const money = useMoney();
  const [chosen, setMethod] = useState<Split['method']>('winner');
  const [chosenId, setWinnerId] = useState<string | null>(null);
  const [texts, setTexts] = useState<Record<string, string>>({});
  // A corrected stake can take away the split that was chosen.
  const method = prize?.splits.includes(chosen) ? chosen : 'winner';
  const winnerId = chosenId ?? (prize && leaderOf(prize));

  const typed = Object.entries(texts).filter(([, text]) => text.trim() !== '');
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
  return {
    split: splits[method],
    isTyped: isManual && typed.length > 0,
    isReadable: !isManual || Object.keys(errors).length === 0,
    winnerId,
    texts,
    amounts,
    errors,
    setMethod,
    setWinnerId,
    type: (playerId: string, text: string) => setTexts({ ...texts, [playerId]: text }),
  };
}

export type SplitForm = ReturnType<typeof useSplitForm>;
