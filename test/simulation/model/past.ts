import { owing, standing, total } from './ledger';

/** A write-off or its reversal. `change` is to the player's balance; the bearer has its opposite. */
export const borne = ({ playerId, bearerId }, change) => ({
  playerId,
  bearerId,
  change,
  owes: owing([
    [playerId, change],
    [bearerId, -change],
  ]),
  fund: bearerId ? 0 : change,
});

export const reversedOf = (model, { id }) =>
  Math.abs(total(model.reversalsOf(id).map(({ change }) => change)));

/** Makes a change to these facts, and gives the reversals of write-offs that must follow it. */
export function changePast(model, facts, change) {
  const recorded = [...model.facts.values()];
  // A game that has posted to nobody is not yet in the books.
  const first = facts.find(({ gameId, owes }) => !gameId || Object.keys(owes).length > 0);
  const later = first ? recorded.slice(recorded.indexOf(first)) : [];
  const look = () => [
    standing(model.ofKind('game', 'correction', 'expense', 'opening')),
    model.standing(),
  ];
  const before = look();
  change();
  const after = look();

  const taken = {};
  return later
    .filter(({ kind }) => kind === 'writeOff')
    .reverse()
    .flatMap((writeOff) => {
      const { playerId: id } = writeOff;
      const way = Math.sign(writeOff.change);
      // A payment that moves or goes with the debt leaves that much less to take back.
      const moved = [0, 1].map((at) => way * (after[at].balance(id) - before[at].balance(id)));
      const left = Math.min(...moved) - (taken[id] ??= 0);
      if (left <= 0) return [];
      const part = Math.min(left, Math.abs(writeOff.change) - reversedOf(model, writeOff));
      taken[id] += part;
      return part > 0
        ? [{ kind: 'reversal', reverses: writeOff.id, ...borne(writeOff, -way * part) }]
        : [];
    });
}

/** What must be posted for a game's entries to sum to `owes`. Nothing, if they do. */
export function correctionTo(model, gameId, owes) {
  const posted = standing(model.postedFor(gameId));
  const differences = [...model.players.keys()]
    .map((id) => [id, (owes[id] ?? 0) - posted.balance(id)])
    .filter(([, amount]) => amount !== 0);
  if (differences.length === 0) return undefined;
  const fund = total(Object.values(owes)) - posted.fund;
  return { kind: 'correction', gameId, owes: owing(differences), fund };
}
