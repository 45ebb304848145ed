// A game is its `starters` and its `moves`: rounds as `{ id, marks }`, and seat moves as
// `{ id, kind, playerId }`. A mark is a counted score, or 'drop', 'middle' or 'full'.

export const isPool = ({ type }) => type.startsWith('pool');
export const isDeals = ({ type }) => type === 'deals';
export const hasPrize = (game) => isPool(game) || isDeals(game);
export const maySitOut = ({ type, rules }) =>
  type === 'points' && rules.pointsMethod !== 'lowestTotal';
export const mostSeats = ({ largeTable }) => (largeTable ? 10 : 6);
export const roundsOf = ({ moves }) => moves.filter((move) => move.marks);

export const pointsOf = (rules, mark) =>
  ({ drop: rules.dropPenalty, middle: rules.middleDropPenalty, full: rules.maxCount })[mark] ??
  mark;

export const areSoundRules = ({ type, rules }) =>
  rules.dropPenalty <= rules.middleDropPenalty &&
  rules.middleDropPenalty <= rules.maxCount &&
  !(rules.welfareMode === 'percent' && rules.welfareValue > 20_00) &&
  !(isDeals({ type }) && rules.deals === 0) &&
  !(isPool({ type }) && rules.dropPenalty >= rules.limit) &&
  !(isPool({ type }) && rules.reentryAllowed && rules.maxReentries === 0);

export const areSoundStarters = (rules, starters, dealer) =>
  starters.length >= 2 && starters.length <= mostSeats(rules) && starters.includes(dealer);

/** A game's table. Each move is played if the rules allow it, and says whether they did. */
class Table {
  rounds = 0;
  seats = new Map();
  lastDealer;
  entryScore;

  constructor(game) {
    this.game = game;
    const total = isDeals(game) ? game.rules.maxCount * game.rules.deals : 0;
    for (const id of game.starters) this.seats.set(id, { status: 'in', total, reentries: 0 });
  }

  /** In seat order. */
  withStatus = (...statuses) =>
    this.game.order.filter((id) => statuses.includes(this.seats.get(id)?.status));
  stillIn = () => this.withStatus('in');
  totalOf = (id) => this.seats.get(id).total;
  isOver = () =>
    this.rounds >= ({ single: 1, deals: this.game.rules.deals }[this.game.type] ?? Infinity) ||
    (hasPrize(this.game) && this.stillIn().length < 2);
  takesRound = () => this.stillIn().length >= 2 && !this.isOver();

  nextDealer(among = this.stillIn()) {
    const { order, firstDealer, chosenDealer } = this.game;
    const inTurn = this.lastDealer
      ? order.indexOf(this.lastDealer) + 1
      : order.indexOf(firstDealer);
    const chosen = chosenDealer?.after === this.rounds ? order.indexOf(chosenDealer.id) : -1;
    const from = chosen === -1 ? inTurn : chosen;
    return [...order, ...order].slice(from).find((id) => among.includes(id));
  }

  play = (move) => (move.marks ? this.round(move.marks) : this[move.kind](move.playerId));

  round(marks) {
    const { rules } = this.game;
    const [playing, stillIn] = [Object.keys(marks), this.stillIn()];
    const points = playing.map((id) => pointsOf(rules, marks[id]));
    const isLegal =
      this.takesRound() &&
      playing.every((id) => stillIn.includes(id)) &&
      playing.length >= (maySitOut(this.game) ? 2 : stillIn.length) &&
      points.filter((score) => score === 0).length === 1 &&
      Math.max(...points) <= rules.maxCount;
    if (!isLegal) return false;

    this.lastDealer = this.nextDealer();
    this.rounds += 1;
    this.entryScore = undefined;
    const winner = this.seats.get(playing[points.indexOf(0)]);
    playing.forEach((id, place) => {
      const seat = this.seats.get(id);
      if (isDeals(this.game)) {
        seat.total -= points[place];
        winner.total += points[place];
      } else seat.total += points[place];
      if (!isPool(this.game) || seat.total < rules.limit) return;
      Object.assign(seat, { status: 'out', outAfter: this.rounds });
    });
    return true;
  }

  enterPool(id, reentries) {
    const { limit, dropPenalty, reentryScore } = this.game.rules;
    const highest = Math.max(...this.stillIn().map(this.totalOf));
    const score = this.entryScore ?? highest + (reentryScore === 'highest' ? 0 : 1);
    if (this.stillIn().length < 2 || score + dropPenalty >= limit) return false;
    this.entryScore = score;
    this.seats.set(id, { status: 'in', total: score, reentries });
    return true;
  }

  reentry(id) {
    const { reentryAllowed, maxReentries, reentryWindow } = this.game.rules;
    const seat = this.seats.get(id);
    return (
      reentryAllowed &&
      seat?.status === 'out' &&
      seat.reentries < maxReentries &&
      (reentryWindow === 'anyTime' || seat.outAfter === this.rounds) &&
      this.enterPool(id, seat.reentries + 1)
    );
  }

  join(id) {
    const seat = this.seats.get(id);
    const held = [...this.seats.values()].filter(({ status }) => status !== 'left');
    if (held.length >= mostSeats(this.game.rules)) return false;
    if (isPool(this.game)) return !seat && this.enterPool(id, 0);
    if (!maySitOut(this.game) || seat?.status === 'in') return false;
    this.seats.set(id, { total: 0, reentries: 0, ...seat, status: 'in' });
    return true;
  }

  leave(id) {
    const seat = this.seats.get(id);
    if (!seat || seat.status === 'left' || !(hasPrize(this.game) || maySitOut(this.game)))
      return false;
    if (seat.status === 'in' && this.stillIn().length < 2) return false;
    seat.status = 'left';
    return true;
  }
}

/** The table after these moves, or nothing if one of them could not have happened. */
export function tableOf(game, moves = game.moves) {
  const table = new Table(game);
  return moves.every(table.play) ? table : undefined;
}

/** A correction's copy is saved or dropped, and never ends by itself. */
export const endsItself = (game) => !game.corrects && tableOf(game).isOver();

/** The place of the first move that could not have happened, and the table that it meets. */
export function conflictIn(game, moves) {
  const table = new Table(game);
  return { place: moves.findIndex((move) => !table.play(move)), table };
}

/** Gives the game these moves, seats whoever they bring in, and lets the normal rule end it or not. */
export function setMoves(game, moves) {
  const present = [...game.starters, ...moves.flatMap(({ playerId }) => playerId ?? [])];
  game.order = [...new Set([...game.order, ...present])].filter((id) => present.includes(id));
  const played = roundsOf(game).length;
  game.moves = moves;
  if (roundsOf(game).length !== played) game.draft = undefined;
  game.state = endsItself(game) ? 'ended' : 'active';
}

/** What stands of `moves` when the later ones are kept. `ask` fills in a round that no longer can. */
export function keepLater(game, moves, ask) {
  const table = new Table(game);
  const kept = [];
  for (const move of moves) {
    if (!move.marks) {
      if (table.play(move)) kept.push(move);
      continue;
    }
    if (!table.takesRound()) break;
    const stillIn = table.stillIn();
    let marks = Object.fromEntries(
      Object.entries(move.marks).filter(([id]) => stillIn.includes(id)),
    );
    if (!table.round(marks)) table.round((marks = ask(table)));
    kept.push({ ...move, marks });
  }
  return kept;
}
