import type { Cause } from '../../../domain/audit/problem';
import { MAX_BYTES, type BackupRefusal } from '../../../domain/backup/format';
import { dateText, timeText } from '../../../text/dates';
import type { BookCollection } from '../../../domain/records/collections';
import type { BackupFailure } from '../../../state/backup/jobs';
import { useRefusalText } from '../../shared/useRefusalText';

const RECORDS: Record<BookCollection, string> = {
  settings: 'settings record',
  players: 'player',
  groups: 'group',
  games: 'game',
  rounds: 'round',
  seatEvents: 're-entry, join or leave',
  drafts: 'draft',
  settlements: 'settlement',
  results: 'game result',
  ledgerEntries: 'ledger entry',
  payments: 'payment',
  adjustments: 'adjustment',
  welfareEntries: 'welfare entry',
};

function causeText(cause: Cause): string {
  switch (cause.code) {
    case 'duplicateId':
      return 'has the same id as another';
    case 'duplicateSeq':
    case 'outOfOrder':
      return 'has entries that are missing, repeated or out of order';
    case 'nameTaken':
      return 'has the same name as another';
    case 'missingReference':
      return `names a ${RECORDS[cause.collection]} that is not there (${cause.id})`;
    case 'badSetup':
      return 'has rules or seats that are not allowed';
    case 'illegalMove':
      return `breaks the rules at round ${cause.move.roundIndex + 1}`;
    case 'stateMismatch':
      return 'has a state that does not fit its rounds and settlement';
    case 'figuresDiffer':
    case 'entriesDiffer':
      return 'has amounts that no longer add up';
    case 'orphan':
      return 'comes from no game, payment or adjustment';
    case 'fundNegative':
      return 'leaves the welfare fund below zero';
    case 'sumTooLarge':
      return 'has an amount that is too large to add up';
  }
}

export const momentText = (time: number): string =>
  `${dateText(time)}, ${timeText(time).replace(' ', '\u00a0')}`;

function refusalText(refusal: BackupRefusal): string {
  switch (refusal.code) {
    case 'tooLarge':
      return `A backup can hold ${MAX_BYTES / 2 ** 20} MB of data at most, and this is larger.`;
    case 'zipDamaged':
      return 'This zip is damaged or incomplete. Copy or download it again.';
    case 'jsonDamaged':
      return 'This file is damaged or incomplete. Copy or download it again.';
    case 'notUtf8':
      return 'This file’s text is not UTF-8. Choose the zip that the app made, or save it as UTF-8.';
    case 'notABackup':
      return 'This is not a Rummy Score Ledger backup. Look for a zip named rummy-backup.';
    case 'severalBackups':
      return 'This zip holds several files that could be the backup. Unzip it and choose one.';
    case 'newerFormat':
      return 'A newer version of the app made this backup. Update the app first.';
    case 'fileFailed':
      return 'A file could not be read, written or removed. Check the free space and try again.';
    case 'safetyCopyFailed':
      return 'A safety copy could not be kept, so nothing was replaced. Free some space.';
    case 'badLayout':
      return `This backup’s “${refusal.field}” is missing or wrong. Try another backup.`;
    case 'countDiffers':
      return `The list “${refusal.collection}” has lost or gained records. Try another backup.`;
    case 'badRecord': {
      const { collection, place, playedAt, field, message } = refusal;
      const game = playedAt === undefined ? '' : ` (the game of ${momentText(playedAt)})`;
      return `In ${RECORDS[collection]} ${place + 1}${game}, “${field}” is wrong. ${message}.`;
    }
    case 'failsAudit': {
      const { problem, hint } = refusal;
      const which = typeof hint === 'number' ? `of ${momentText(hint)}` : (hint ?? 'record');
      return `The ${RECORDS[problem.collection]} ${which} (${problem.id}) ${causeText(problem.cause)}.`;
    }
  }
}

export function useBackupFailureText(failure: BackupFailure | null): string | undefined {
  const describe = useRefusalText();
  return !failure || failure.code === 'storage' ? describe(failure) : refusalText(failure);
}
