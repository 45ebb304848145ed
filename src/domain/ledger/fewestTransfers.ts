interface Party {
  index: number;
  balance: number;
}

/** The search takes 2^n steps, which is a millisecond or two at this size. */
const EXACT_UP_TO = 16;

/** An equal and opposite pair is part of some best answer, so it is settled without searching. */
function matchPairs(parties: Party[]): { pairs: Party[][]; rest: Party[] } {
  const pairs: Party[][] = [];
  const waiting = new Map<number, Party[]>();
  for (const party of parties) {
    const opposite = waiting.get(-party.balance)?.shift();
    if (opposite) pairs.push([opposite, party]);
    else waiting.set(party.balance, [...(waiting.get(party.balance) ?? []), party]);
  }
  return { pairs, rest: [...waiting.values()].flat() };
}

/** A group of k that sums to zero needs k − 1 transfers, so the most groups give the fewest. */
function mostZeroSumGroups(parties: Party[]): Party[][] {
  const subsets = 1 << parties.length;
  const sums = new Float64Array(subsets);
  const groups = new Uint8Array(subsets);
  const lastAdded = new Uint8Array(subsets);
  for (let subset = 1; subset < subsets; subset += 1) {
    let best = -1;
    for (let place = 0; place < parties.length; place += 1) {
      const without = subset & ~(1 << place);
      if (without === subset || (groups[without] ?? 0) <= best) continue;
      best = groups[without] ?? 0;
      lastAdded[subset] = place;
      sums[subset] = (sums[without] ?? 0) + (parties[place]?.balance ?? 0);
    }
    groups[subset] = best + (sums[subset] === 0 ? 1 : 0);
  }

  const found: Party[][] = [];
  for (let subset = subsets - 1; subset > 0;) {
    const place = lastAdded[subset] ?? 0;
    if (sums[subset] === 0) found.push([]);
    found.at(-1)?.push(...parties.slice(place, place + 1));
    subset &= ~(1 << place);
  }
  return found;
}

function largestFirst(group: Party[]) {
  const left = group.map((party) => ({ ...party }));
  const transfers = [];
  for (;;) {
    left.sort((a, b) => b.balance - a.balance || a.index - b.index);
    const [payer, payee] = [left[0], left.at(-1)];
    if (!payer || !payee || payer.balance === 0) return transfers;
    const amount = Math.min(payer.balance, -payee.balance);
    transfers.push({ from: payer.index, to: payee.index, amount });
    payer.balance -= amount;
    payee.balance += amount;
  }
}

/**
 * Who pays whom, by index, to clear balances that are whole numbers and sum to zero. Positive owes.
 * It is the fewest possible for up to 16 parties left after pairs, and largest-first beyond.
 */
export function fewestTransfers(
  balances: readonly number[],
): { from: number; to: number; amount: number }[] {
  if (!balances.every(Number.isSafeInteger) || balances.reduce((a, b) => a + b, 0) !== 0) {
    throw new RangeError('Balances must be whole numbers that sum to zero');
  }
  const parties = balances.map((balance, index) => ({ index, balance }));
  const { pairs, rest } = matchPairs(parties.filter((party) => party.balance !== 0));
  const groups = rest.length <= EXACT_UP_TO ? mostZeroSumGroups(rest) : [rest];
  return [...pairs, ...groups].flatMap(largestFirst);
}
