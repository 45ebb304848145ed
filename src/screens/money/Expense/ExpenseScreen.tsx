import { t } from '@lingui/core/macro';

import { dayOf, isDay } from '../../../domain/days';
import { LIMITS } from '../../../domain/limits';
import { activePlayers } from '../../../domain/people';
import { now } from '../../../state/clock';
import { useBooked, usePosition } from '../../../state/queries/ledger';
import { usePlayers } from '../../../state/queries/players';
import { Screen } from '../../../ui/Screen';
import type { ScreenProps } from '../../routes';
import { Departing } from '../../shared/Missing';
import { ExpenseForm } from './ExpenseForm';
import { blankFields, fieldsOf } from './typedExpense';

export function ExpenseScreen({ route }: ScreenProps<'Expense'>) {
  const { editId, playerIds, day } = route.params ?? {};
  const title = editId ? t`Edit expense` : t`Add an expense`;
  const found = useBooked(editId);
  const position = usePosition();
  const players = usePlayers();
  if (!position || found === undefined) return <Screen title={title} />;
  const old = found?.kind === 'expense' ? found : undefined;
  if (editId && !old) return <Departing title={title} />;

  // A circle that fits one table most likely shares it whole, and every tick is in view.
  const circle = activePlayers(players).map(({ id }) => id);
  const tickedIds = playerIds?.split(',') ?? (circle.length <= LIMITS.table ? circle : []);
  const first = old
    ? fieldsOf(old.record)
    : blankFields(tickedIds, isDay(day) ? day : dayOf(now()));
  return <ExpenseForm title={title} first={first} old={old} fund={position.fund} />;
}
