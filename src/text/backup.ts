import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import type { Cause } from '../domain/audit/problem';
import {
  MAX_BYTES,
  type BackupRefusal,
  type FailsAudit,
  type LeftOut,
} from '../domain/backup/format';
import { LIMITS } from '../domain/limits';
import type { BookCollection } from '../domain/records/collections';
import { bookName } from './books';
import { momentText } from './dates';
import { fieldFaultText } from './fieldFault';
import { appI18n } from './i18n';
import { factLine } from './lists';

export type FileFailure =
  | BackupRefusal
  /** An export that gave a rescue file in place of a backup. */
  | { code: 'rescued'; fault: FailsAudit; leftOut: LeftOut[] }
  | { code: 'booksLeftOut'; leftOut: LeftOut[] };

interface Explanation {
  /** What happened and what to do, in the scorekeeper's words. */
  message: string;
  /** For whoever helps them. */
  cause?: string;
}

const RECORDS: Record<BookCollection, MessageDescriptor> = {
  settings: msg`Settings`,
  players: msg`Player`,
  groups: msg`Group`,
  games: msg`Game`,
  rounds: msg`Round`,
  seatEvents: msg`Re-entry, join or leave`,
  drafts: msg`Unsaved round`,
  settlements: msg`Settlement`,
  results: msg`Game result`,
  corrections: msg`Correction`,
  ledgerEntries: msg`Ledger entry`,
  payments: msg`Payment`,
  adjustments: msg`Opening balance or write-off`,
  expenses: msg`Expense`,
  fundMovements: msg`Deposit or withdrawal`,
  welfareEntries: msg`Welfare entry`,
};

function causeText(cause: Cause): string {
  switch (cause.code) {
    case 'duplicateId':
      return t`It has the same id as another.`;
    case 'duplicateSeq':
    case 'outOfOrder':
      return t`It has entries that are missing, repeated or out of order.`;
    case 'nameTaken':
      return t`It has the same name as another.`;
    case 'missingReference': {
      const missing = factLine(appI18n._(RECORDS[cause.collection]), cause.id);
      return t`It names something that is not there (${missing}).`;
    }
    case 'badSetup':
      return t`It has rules or seats that are not allowed.`;
    case 'illegalMove':
      return t`It breaks the rules at round ${{ round: cause.move.roundIndex + 1 }}.`;
    case 'stateMismatch':
      return t`Its state does not fit its rounds and settlement.`;
    case 'figuresDiffer':
    case 'entriesDiffer':
      return t`Its amounts no longer add up.`;
    case 'orphan':
      return t`It comes from no game, payment or adjustment.`;
    case 'sumTooLarge':
      return t`It has an amount that is too large to add up.`;
  }
}

const faultText = ({ problem, hint }: FailsAudit) =>
  factLine(
    appI18n._(RECORDS[problem.collection]),
    typeof hint === 'number' ? momentText(hint) : hint,
    causeText(problem.cause),
  );

const codesOf = ({ problem }: FailsAudit) =>
  factLine(problem.collection, problem.id, problem.cause.code);

function leftOutText({ cover, isReadable }: LeftOut): string {
  const book = bookName(appI18n, cover);
  return isReadable
    ? t`“${book}” has a fault, so it is not in this file. It can be exported alone, as a rescue file.`
    : t`“${book}” cannot be read, so it is not in this file.`;
}

const faultyBook = ({ book }: BackupRefusal) => book && bookName(appI18n, book);

export function explainFailure(failure: FileFailure): Explanation {
  const damaged = t`This file is damaged or incomplete. Copy or download it again.`;
  const altered = t`Part of this backup has been changed or lost, so nothing was restored. Try another backup.`;
  switch (failure.code) {
    case 'tooLarge':
      return {
        message: t`This is too large to be a backup. If you chose a file, check that it is the right one.`,
        cause: t`A backup can hold ${{ megabytes: MAX_BYTES / 2 ** 20 }} MB of data at most.`,
      };
    case 'tooLargeTogether':
      return { message: t`Your books are too large for one file. Export each alone, from Books.` };
    case 'noRoomForBooks': {
      const [{ excess }, limit] = [failure, LIMITS.books];
      return {
        message: plural(excess, {
          one: `A device holds ${limit} books at most, so nothing was restored. Delete # book first.`,
          other: `A device holds ${limit} books at most, so nothing was restored. Delete # books first.`,
        }),
      };
    }
    case 'booksLeftOut': {
      const rest = t`Your other books are backed up. Keep your older backups too.`;
      return { message: [...failure.leftOut.map(leftOutText), rest].join('\n') };
    }
    case 'zipDamaged':
      return { message: damaged, cause: t`The zip cannot be unpacked, or fails its checksum.` };
    case 'jsonDamaged':
      return { message: damaged, cause: t`Its text is not valid JSON.` };
    case 'notUtf8':
      return {
        message: t`This file is not as the app wrote it. Choose the zip that the app made.`,
        cause: t`Its text is not UTF-8.`,
      };
    case 'notABackup':
      return {
        message: t`This is not a Rummy Score Ledger backup. Look for a zip named rummy-backup.`,
      };
    case 'severalBackups':
      return {
        message: t`This zip holds several files that could be the backup. Unzip it and choose one.`,
      };
    case 'newerFormat':
      return { message: t`A newer version of the app made this backup. Update the app first.` };
    case 'fileFailed':
      return {
        message: t`A file could not be read, written or removed. Check the free space and try again.`,
        cause: failure.cause,
      };
    case 'safetyCopyFailed':
      return {
        message: t`A safety copy could not be kept, so nothing was changed. Free some space.`,
        cause: failure.cause,
      };
    case 'badLayout':
      return { message: altered, cause: t`Its “${{ field: failure.field }}” is missing or wrong.` };
    case 'countDiffers':
      return {
        message: altered,
        cause: t`The list “${{ collection: failure.collection }}” has lost or gained records.`,
      };
    case 'badRecord': {
      const { collection, place, playedAt, field, fault } = failure;
      const cause = factLine(
        faultyBook(failure),
        `${appI18n._(RECORDS[collection])} ${place + 1}`,
        playedAt !== undefined && t`The game of ${{ moment: momentText(playedAt) }}`,
        t`“${field}” is wrong. ${{ reason: fieldFaultText(fault) }}`,
      );
      return { message: altered, cause };
    }
    case 'failsAudit':
      return {
        message: t`The books in this file do not add up, so nothing was restored. It may be a rescue file, or have been edited. Try another backup.`,
        cause: `${factLine(faultyBook(failure), faultText(failure))}\n${codesOf(failure)}`,
      };
    case 'rescued': {
      const fault = faultText(failure.fault);
      const rescued = t`Your books have a fault, so this is a rescue file and not a backup. It holds everything, but cannot be imported until it is mended. Keep it, and your older backups too.\n\nWhat is wrong: ${fault}`;
      return {
        message: [rescued, ...failure.leftOut.map(leftOutText)].join('\n'),
        cause: codesOf(failure.fault),
      };
    }
  }
}
