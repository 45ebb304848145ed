import type { Group, Player } from '../../domain/records/people';
import type { Db } from '../database';
import { findWhere } from '../read';

/** Archived players too. Names are sorted and matched in JavaScript, which knows every script. */
export const readPlayers = (db: Db): Promise<Player[]> => findWhere(db, 'players', {});

export const readGroups = (db: Db): Promise<Group[]> => findWhere(db, 'groups', {});
