import * as Q from '@nozbe/watermelondb/QueryDescription';

import type { Row, SqlValue } from '../connection';
import type { Watermelon } from './models';

/** SQL that selects whole rows, or the values that their fields must have. */
export type Selection = { sql: string; params: readonly SqlValue[] } | { equalTo: object };

const clausesOf = (selection: Selection): Q.Clause[] =>
  'sql' in selection
    ? [Q.unsafeSqlQuery(selection.sql, [...selection.params])]
    : Object.entries(selection.equalTo).map(([field, value]) => Q.where(field, value as Q.Value));

export const fetchRows = (
  watermelon: Watermelon,
  collection: string,
  selection: Selection,
): Promise<Row[]> => watermelon.get(collection).query(clausesOf(selection)).unsafeFetchRaw();
