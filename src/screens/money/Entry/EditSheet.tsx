import type { LedgerRecord } from '../../../domain/ledger/postings';
import { negate } from '../../../domain/money/paise';
import { DaySheet } from './DaySheet';
import { MovementSheet } from './MovementSheet';
import { OpeningSheet } from './OpeningSheet';
import { WriteOffSheet } from './WriteOffSheet';

interface Props {
  /** Payments and expenses have screens of their own. */
  old: LedgerRecord<'adjustment' | 'fundMovement' | 'correction'>;
  onClose: () => void;
}

export function EditSheet({ old: { kind, record }, onClose }: Props) {
  if (kind === 'fundMovement')
    return <MovementSheet kind={record.kind} old={record} onClose={onClose} />;
  if (kind === 'correction' || record.kind === 'reversal')
    return <DaySheet old={record} onClose={onClose} />;
  if (record.kind === 'opening') return <OpeningSheet old={record} onClose={onClose} />;
  const { playerId, amount } = record;
  return (
    <WriteOffSheet playerId={playerId} balance={negate(amount)} old={record} onClose={onClose} />
  );
}
