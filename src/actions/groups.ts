import { readGroups, readPlayers } from '../db/queries/people';
import { findRecord } from '../db/read';
import { LIMITS } from '../domain/limits';
import { uniqueName } from '../domain/people';
import { put, remove } from '../domain/records/changes';
import type { Group } from '../domain/records/people';
import { accept, refuse } from '../domain/result';
import { ALREADY_DONE, NOT_FOUND, transact, type Action } from './context';

/** Creates a group, or renames it and sets its members. */
export const saveGroup: Action<Omit<Group, 'rules'>> = (context, input) =>
  transact(context, async () => {
    const groups = await readGroups(context.db);
    const name = uniqueName(input.name, input.id, groups);
    if (!name.ok) return name;
    const playerIds = [...new Set(input.playerIds)];
    if (playerIds.length < 2 || playerIds.length > LIMITS.groupSize) {
      return refuse({ code: 'groupSize' });
    }
    const known = new Set((await readPlayers(context.db)).map((player) => player.id));
    if (!playerIds.every((playerId) => known.has(playerId))) return NOT_FOUND;

    const existing = groups.find(({ id }) => id === input.id);
    const group = { id: input.id, name: name.value, playerIds, rules: existing?.rules ?? {} };
    return accept([put('groups', group, existing)]);
  });

export const deleteGroup: Action<{ groupId: string }> = (context, { groupId }) =>
  transact(context, async () =>
    (await findRecord(context.db, 'groups', groupId))
      ? accept([remove('groups', groupId)])
      : ALREADY_DONE,
  );
