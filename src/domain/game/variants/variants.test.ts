import { entries, play, sitDown, tryMove, valueOf } from '../../../../test/play';
import { GAME_TYPES } from '../../records/rules';
import { LEADER_TAKES_ALL, outcomeOf } from '../../settlement/outcome';
import { resultsOf } from '../../settlement/results';
import { reopenGame } from '../lifecycle';
import { replay } from '../replay';
import { previewRound } from '../round';
import { allows, variantOf } from '.';

const ROUND = { A: 0, B: 10, C: 20, D: 'full' };

// What the screens take for granted of any variant, so a new type is held to it too.
describe.each(GAME_TYPES)('%s', (type) => {
  const afterARound = (rules) => play(sitDown(type, 'ABCD', rules), ROUND);
  const settle = (log) => valueOf(outcomeOf(log, LEADER_TAKES_ALL));

  test('only the stake that it asks for moves money', () => {
    const moving = ['buyIn', 'pointValue'].filter(
      (stake) => settle(afterARound({ [stake]: 10_000 })).pot > 0,
    );
    expect(moving).toEqual([variantOf(type).stake]);
  });

  test('a friendly game still has its winner and its ranks', () => {
    const log = afterARound();
    const results = resultsOf(log, LEADER_TAKES_ALL, settle(log));
    expect(results.map(({ rank }) => rank)).toEqual([1, 2, 3, 4]);
    expect(results.map(({ won }) => won)).toEqual([true, false, false, false]);
  });

  test('a preview shows the seats that saving gives', () => {
    const log = sitDown(type, 'ABCD');
    expect(previewRound(log.game, replay(log).table, entries(ROUND))).toEqual(
      replay(play(log, ROUND)).table.seats,
    );
  });

  test('it accepts exactly the moves that it offers', () => {
    const log = valueOf(reopenGame(afterARound(), 2));
    const left = tryMove(log, 'leave B');
    const accepted = {
      join: tryMove(log, 'join E').ok,
      leave: left.ok,
      return: left.ok && tryMove(left.value, 'join B').ok,
      sitOut: tryMove(log, { A: 0, B: 'sitOut', C: 2, D: 2 }).ok,
    };
    const liberties = Object.keys(accepted);
    expect(liberties.filter((liberty) => accepted[liberty])).toEqual(
      liberties.filter((liberty) => allows(log.game, liberty)),
    );
  });
});
