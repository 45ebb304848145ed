/** What a run did, so that it can show that it reached everything. */
export class Tally {
  actions = {};
  events = {};

  count(action, outcome) {
    (this.actions[action] ??= { accepted: 0, refused: 0, givenUp: 0 })[outcome] += 1;
  }

  note = (event) => void (this.events[event] = (this.events[event] ?? 0) + 1);
}
