import * as adjustments from '../../src/actions/adjustments';
import { checkMerge } from '../../src/actions/checkMerge';
import * as correctGame from '../../src/actions/correctGame';
import * as deleteGame from '../../src/actions/deleteGame';
import * as dropUntouchedCopy from '../../src/actions/dropUntouchedCopy';
import * as expenses from '../../src/actions/expenses';
import * as groups from '../../src/actions/groups';
import { redateRecord, removeRecord } from '../../src/actions/ledgerRecords';
import * as payments from '../../src/actions/payments';
import * as play from '../../src/actions/play';
import * as players from '../../src/actions/players';
import * as results from '../../src/actions/results';
import * as settings from '../../src/actions/settings';
import * as settleGame from '../../src/actions/settleGame';
import { addResults } from '../../src/actions/sheets/add';
import { undoImport } from '../../src/actions/sheets/undo';
import * as startGame from '../../src/actions/startGame';
import * as welfare from '../../src/actions/welfare';
import { readBook, replaceBook } from '../../src/db/bulk';
import { mergedPart } from '../../src/domain/correction/merge';

const { changeSettled, ...correctionActions } = correctGame;
const { draftRemoval, gameRemoval, ...playActions } = play;
const { checkCanPlay, ...playerActions } = players;

/** A merge without its safety copy, which needs a device. */
async function merge({ db }, input) {
  const checked = await checkMerge(db, input);
  if (checked.ok) await replaceBook(db, mergedPart(await readBook(db), input));
  return checked;
}

/** Those that can move no money. */
export const PLAY_ACTIONS = { ...startGame, ...playActions };

/** Every action that changes a book. */
export const ACTIONS = {
  ...{ ...adjustments, ...expenses, ...payments, ...welfare, redateRecord, removeRecord },
  ...{ ...PLAY_ACTIONS, ...settleGame, ...results },
  ...{ ...correctionActions, ...dropUntouchedCopy, ...deleteGame },
  ...{ ...groups, ...playerActions, ...settings, merge },
  ...{ addResults: (context, input) => addResults(context, input, () => {}), undoImport },
};
