import { paise, type Paise } from '../../domain/money/paise';
import type { Db } from '../database';
import { selectNumber } from '../read';

export const readFund = async (db: Db): Promise<Paise> =>
  paise(await selectNumber(db, 'select balance from fund'));
