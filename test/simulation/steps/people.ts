import { holderOf, isFreeName } from '../model/ledger';
import { areSoundRules } from '../model/game';
import { anyPenalties, TYPES, usualLimit } from './rules';

const MOST_PLAYERS = 14;
const NAMES = [
  ...['Asha', 'Ravi', 'ravi ', 'Meena', 'Kiran', 'Farhan', 'Lakshmi', 'Joseph', 'Harpreet'],
  ...['Ren\u00e9', 'Rene\u0301', 'రమేష్', 'Rao, "Anna"', "D'Souza ?", '=SUM(A1)', '<b>', '50%_('],
  ...['  ', 'x'.repeat(30), 'y'.repeat(31)],
];

const tidied = (name) => name.trim().normalize();

export const anyPlayers = ({ roll, model }, count) => roll.some([...model.players.keys()], count);

export async function savePlayer(world, id = world.roll.id()) {
  const { roll, act, model } = world;
  const [name, archived] = [roll.pick(NAMES), model.players.get(id)?.archived ?? false];
  const may = isFreeName(id, name, archived ? [] : model.activePlayers());
  if (await act('savePlayer', { id, name }, may))
    model.players.set(id, { id, name: tidied(name), archived });
}

async function findOrAddPlayer({ roll, act, model }) {
  const name = roll.pick(NAMES);
  const holder = holderOf(name, model.activePlayers());
  if (!holder && model.players.size >= MOST_PLAYERS) return;
  const may = isFreeName('', name, holder ? [] : [...model.players.values()]);
  const done = await act('findOrAddPlayer', { name }, may);
  if (!done || holder) return;
  model.players.set(done.value.id, { id: done.value.id, name: tidied(name), archived: false });
}

async function archivePlayer(world) {
  const { act, model } = world;
  const [playerId] = anyPlayers(world, 1);
  const isSeated = model.gamesIn('active', 'ended').some(({ order }) => order.includes(playerId));
  const may = !model.canPlay(playerId) || (model.balance(playerId) === 0 && !isSeated);
  if (await act('archivePlayer', { playerId }, may)) model.players.get(playerId).archived = true;
}

async function restorePlayer({ roll, act, model }) {
  const player = [...model.players.values()].find(({ archived }) => archived);
  if (!player || roll.chance(50)) return;
  const may = isFreeName(player.id, player.name, model.activePlayers());
  if (await act('restorePlayer', { playerId: player.id }, may)) player.archived = false;
}

async function changeGroup(world) {
  const { roll, act, model } = world;
  const id = roll.pick(['friday', 'family', 'office']);
  if (roll.chance(20)) {
    if (await act('deleteGroup', { groupId: id }, true)) model.groups.delete(id);
    return;
  }
  const [name, playerIds] = [roll.pick(NAMES), anyPlayers(world, roll.between(1, 8))];
  const may = playerIds.length >= 2 && isFreeName(id, name, [...model.groups.values()]);
  if (await act('saveGroup', { id, name, playerIds }, may))
    model.groups.set(id, { rules: {}, ...model.groups.get(id), id, name: tidied(name), playerIds });
}

/** An action, its input, and what that sets, which is nothing if it must be refused. */
const SETTINGS = [
  ['setTheme', { theme: 'dark' }, { theme: 'dark' }],
  ['setTheme', { theme: 'light' }, { theme: 'light' }],
  ['setCurrency', { currency: ' AED' }, { currency: 'AED' }],
  ['setCurrency', { currency: '₹' }, { currency: '₹' }],
  ['setCurrency', { currency: '12' }],
  ['setCashBoxUpiId', { upiId: 'box@bank' }, { cashBoxUpiId: 'box@bank' }],
  ['setCashBoxUpiId', { upiId: '' }, { cashBoxUpiId: null }],
  ['setCashBoxUpiId', { upiId: 'no bank' }],
];

async function changeSetting({ roll, act, model }) {
  const [action, input, sets] = roll.pick(SETTINGS);
  if (await act(action, input, sets !== undefined)) Object.assign(model.settings, sets);
}

async function changePenalties({ roll, act, model }) {
  const [type, penalties] = [roll.pick(TYPES), anyPenalties(roll)];
  const rules = { ...penalties, limit: usualLimit(type) };
  if (await act('setDefaultPenalties', { type, penalties }, areSoundRules({ type, rules })))
    model.settings[type] = penalties;
}

const editPlayer = (world) =>
  savePlayer(world, world.model.players.size < MOST_PLAYERS ? undefined : anyPlayers(world, 1)[0]);

export const PEOPLE_STEPS = [
  [editPlayer, 1],
  [findOrAddPlayer, 1],
  [archivePlayer, 2],
  [restorePlayer, 2],
  [changeGroup, 1],
  [changeSetting, 1],
  [changePenalties, 1],
];
