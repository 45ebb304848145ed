import type { Group, Player } from '../../domain/records/people';
import type { Db } from '../database';
import { queryRecords } from '../read';

/** Archived players too. Names are sorted and matched in JavaScript, which knows every script. */
export const readPlayers = (db: Db): Promise<Player[]> => queryRecords(db, 'players');

export const readGroups = (db: Db): Promise<Group[]> => queryRecords(db, 'groups');
