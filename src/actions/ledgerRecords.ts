import { readBalances, readBooked, readBookedBy } from '../db/queries/booked';
import { checkDay, dayOf, type Day } from '../domain/days';
import { enter, enterAnew, strikeOut, type Booked, type Stamp } from '../domain/ledger/enter';
import { without, type Position } from '../domain/ledger/position';
import { playersIn, type LedgerKind, type RecordOfKind } from '../domain/ledger/postings';
import { isDerived, makesDebt, reversalsAfterEdit } from '../domain/ledger/reversal';
import { written, type Change } from '../domain/records/changes';
import { accept, refuse, type Result } from '../domain/result';
import { ALREADY_DONE, NOT_FOUND, nextStamp, previewable } from './context';
import { withReversals } from './reversals';

interface Dated {
  id: string;
  day: Day;
}

/** Left out, the day is today's, or in an edit stays as it is. */
type Typed<Input extends Dated> = Omit<Input, 'day'> & { id: string; day?: Day };

/** What was typed for a kind of record, and the rules that it must meet. */
interface Form<K extends LedgerKind, Input> {
  kind: K;
  /** In an edit, `position` is as it would be without the `old` record. */
  from: (input: Input, position: Position, old?: RecordOfKind<K>) => Result<RecordOfKind<K>>;
  /** Whether an edit goes to the end of the order of recording. Otherwise it keeps its place. */
  losesPlace?: (edited: RecordOfKind<K>, old: RecordOfKind<K>) => boolean;
}

export function changesFor<K extends LedgerKind, Input extends Dated>(
  { kind, from, losesPlace }: Form<K, Input>,
  input: Typed<Input>,
  position: Position,
  stamp: Stamp,
  old?: Booked<K>,
): Result<Change[]> {
  const day = input.day ?? old?.record.day ?? dayOf(stamp.now);
  const record = from({ ...input, day } as unknown as Input, position, old?.record);
  if (!record.ok) return record;
  const refusal = checkDay(day, stamp.now, old?.record.day);
  if (refusal) return refuse(refusal);
  const entered = { kind, record: record.value };
  const areKnown = playersIn<K>(entered).every((playerId) => position.balances.has(playerId));
  if (!areKnown) return NOT_FOUND;
  const isAnew = old && losesPlace?.(record.value, old.record);
  return accept(isAnew ? enterAnew<K>(entered, stamp, old) : enter<K>(entered, stamp, old));
}

export const recording = <K extends LedgerKind, Input extends Dated>(form: Form<K, Input>) =>
  previewable<Typed<Input>>(async (context, input) => {
    const { db } = context;
    const [repeat, position, stamp] = await Promise.all([
      readBooked(db, input.id),
      readBalances(db),
      nextStamp(context),
    ]);
    return repeat ? ALREADY_DONE : changesFor(form, input, position, stamp);
  });

const debtOf = (old: Booked) => (makesDebt(old) ? [...old.ledger, ...old.welfare] : []);

/** Takes the whole form again, with the id of the record. */
export const editing = <K extends LedgerKind, Input extends Dated>(form: Form<K, Input>) =>
  previewable<Typed<Input>>(async (context, input) => {
    const { db } = context;
    const [[old], reversals, position, stamp] = await Promise.all([
      readBookedBy(db, form.kind, 'id', input.id),
      readBookedBy(db, 'adjustment', 'reversesId', input.id),
      readBalances(db),
      nextStamp(context),
    ]);
    if (!old) return NOT_FOUND;
    const edit = changesFor(form, input, [old, ...reversals].reduce(without, position), stamp, old);
    if (!edit.ok) return edit;
    const dropped = reversalsAfterEdit(
      old as Booked,
      written(edit.value, 'adjustments'),
      reversals,
    );
    if (!dropped.ok) return dropped;
    return withReversals(db, [...edit.value, ...dropped.value], debtOf(old as Booked), stamp);
  });

/** Removes a payment, an expense, an adjustment or a fund movement, with all its sides. */
export const removeRecord = previewable<{ id: string }>(async (context, { id }) => {
  const { db } = context;
  const [old, reversals, stamp] = await Promise.all([
    readBooked(db, id),
    readBookedBy(db, 'adjustment', 'reversesId', id),
    nextStamp(context),
  ]);
  if (!old) return ALREADY_DONE;
  if (isDerived(old)) return refuse({ code: 'entryNotManual' });
  return withReversals(db, [old, ...reversals].flatMap(strikeOut), debtOf(old), stamp);
});

/** Mends the day of a correction or a reversal, which have no form of their own. */
export const redateRecord = previewable<Dated>(async (context, { id, day }) => {
  const [old, stamp] = await Promise.all([readBooked(context.db, id), nextStamp(context)]);
  if (!old || !isDerived(old)) return NOT_FOUND;
  const refusal = checkDay(day, stamp.now, old.record.day);
  const redated = { ...old, record: { ...old.record, day } } as Booked;
  return refusal ? refuse(refusal) : accept(enter(redated, stamp, old));
});
