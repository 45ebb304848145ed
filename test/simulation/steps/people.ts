import { areSoundRules } from '../model/game';
import { isUntouchedCopy } from '../model/past';
import { isFreeName, meantBy, merge, satTogether } from '../model/people';
import { anyRules, TYPES } from './rules';

const MOST_PLAYERS = 14;
const NAMES = [
  ...['Asha', 'Ravi', 'ravi ', 'Meena', 'Kiran', 'Farhan', 'Lakshmi', 'Joseph', 'Harpreet'],
  ...['Ren\u00e9', 'Rene\u0301', 'రమేష్', 'Rao, "Anna"', "D'Souza ?", '=SUM(A1)', '<b>', '50%_('],
  ...['  ', 'x'.repeat(30), 'y'.repeat(31)],
];

const tidied = (name) => name.trim().normalize();

export const anyPlayers = ({ roll, model }, count) => roll.some([...model.players.keys()], count);

const ACTIVE = { archived: false, mergedIntoId: null };

const addPlayer = (model, id, name) => model.players.set(id, { id, name: tidied(name), ...ACTIVE });

/** Any name but one that could mean several archived players, which the rules leave open. */
const anyName = ({ roll, model }) =>
  roll.pick(NAMES.filter((name) => meantBy(model, name).length < 2));

/** An active player may not take an archived one's name either. */
const mayTake = (model, id, name) =>
  isFreeName(id, name, model.activePlayers()) &&
  meantBy(model, name).every((holder) => !holder.archived || holder.id === id);

export async function savePlayer(world, id = world.roll.id()) {
  const { act, model } = world;
  const [name, player] = [anyName(world), model.players.get(id)];
  const may = player?.archived ? isFreeName(id, name, []) : mayTake(model, id, name);
  if (!(await act('savePlayer', { id, name }, may))) return;
  if (player) player.name = tidied(name);
  else addPlayer(model, id, name);
}

async function findOrAddPlayer(world) {
  const { act, model } = world;
  const name = anyName(world);
  const [holder] = meantBy(model, name);
  if (!holder && model.players.size >= MOST_PLAYERS) return;
  const done = await act(
    'findOrAddPlayer',
    { name },
    isFreeName('', name, []) && !holder?.archived,
  );
  if (done && !holder) addPlayer(model, done.value.id, name);
}

async function admitPlayers(world) {
  const { act, model } = world;
  const names = [anyName(world), anyName(world)];
  const areKnown = names.every((name) => meantBy(model, name).length > 0);
  if (!areKnown && model.players.size >= MOST_PLAYERS) return;
  // A merged name leads to a player with another, which may have been taken since.
  const admitted = names.map((name) => meantBy(model, name)[0] ?? { id: '', name });
  const may = admitted.every(({ id, name }) =>
    isFreeName(id, name, [...model.activePlayers(), ...admitted]),
  );
  const done = await act('admitPlayers', { names }, may);
  if (!done) return;
  names.forEach((name, place) => {
    const [holder] = meantBy(model, name);
    if (holder) Object.assign(holder, ACTIVE);
    else addPlayer(model, done.value[place], name);
  });
}

async function archivePlayer(world) {
  const { act, model } = world;
  const [playerId] = anyPlayers(world, 1);
  const isSeated = model
    .gamesIn('active', 'ended')
    .some((game) => game.order.includes(playerId) && !isUntouchedCopy(model, game));
  const may = !model.canPlay(playerId) || (model.standing().balance(playerId) === 0 && !isSeated);
  if (await act('archivePlayer', { playerId }, may)) model.players.get(playerId).archived = true;
}

async function restorePlayer(world) {
  const { roll, act, model } = world;
  const archived = [...model.players.values()].filter((player) => player.archived);
  if (archived.length === 0) return;
  const player = roll.pick(archived);
  const may = isFreeName(player.id, player.name, model.activePlayers());
  if (await act('restorePlayer', { playerId: player.id }, may)) Object.assign(player, ACTIVE);
  else await savePlayer(world, player.id);
}

async function mergePlayers({ roll, act, model }) {
  const ids = [...model.players.values()].flatMap(({ id, mergedIntoId }) =>
    mergedIntoId ? [] : id,
  );
  if (ids.length < 2) return;
  const pairs = Array.from({ length: 8 }, () => roll.some(ids, 2));
  const [keepId, mergedId] = pairs.find((pair) => !satTogether(model, ...pair)) ?? pairs[0];
  const may = model.canPlay(keepId) && !satTogether(model, keepId, mergedId);
  if (await act('merge', { keepId, mergedId }, may)) merge(model, keepId, mergedId);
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
  ['setCurrency', { currency: ' AED' }, { currency: 'AED' }],
  ['setCurrency', { currency: '₹' }, { currency: '₹' }],
  ['setCurrency', { currency: '12' }],
  ['setCashBoxUpiId', { upiId: 'box@bank' }, { cashBoxUpiId: 'box@bank' }],
  ['setCashBoxUpiId', { upiId: '' }, { cashBoxUpiId: null }],
  ['setCashBoxUpiId', { upiId: 'no bank' }],
  ['setCashBoxPayTo', { payTo: ' Venmo  @table' }, { cashBoxPayTo: 'Venmo @table' }],
  ['setCashBoxPayTo', { payTo: ' ' }, { cashBoxPayTo: null }],
  ['setCashBoxPayTo', { payTo: 'w'.repeat(201) }],
  ['setSharedLanguage', { language: 'te' }, { language: 'te' }],
  ['setSharedLanguage', { language: null }, { language: null }],
];

async function changeSetting({ roll, act, model }) {
  const [action, input, sets] = roll.pick(SETTINGS);
  if (await act(action, input, sets !== undefined)) Object.assign(model.settings, sets);
}

export function makeDefault({ settings }, type, rules) {
  const { buyIn, pointValue, welfareMode, welfareValue, ...houseRules } = rules;
  settings.defaults = { ...settings.defaults, [type]: houseRules };
}

async function changeDefaults({ roll, act, model }) {
  const type = roll.pick(TYPES);
  const rules = anyRules(roll, type);
  if (await act('setDefaultRules', { type, rules }, areSoundRules({ type, rules })))
    makeDefault(model, type, rules);
}

const editPlayer = (world) =>
  savePlayer(world, world.model.players.size < MOST_PLAYERS ? undefined : anyPlayers(world, 1)[0]);

export const PEOPLE_STEPS = [
  [editPlayer, 1],
  [findOrAddPlayer, 1],
  [archivePlayer, 2],
  [admitPlayers, 1],
  [restorePlayer, 4],
  [mergePlayers, 1],
  [changeGroup, 1],
  [changeSetting, 1],
  [changeDefaults, 1],
];
