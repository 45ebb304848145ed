import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import History from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';

import {
  COPIES_MAX_BYTES,
  copiesFor,
  type Contents,
  type CopyReason,
  type SafetyCopy,
} from '../../../domain/safetyCopies/copy';
import { useSafetyCopies } from '../../../state/backup/files';
import { exportCopy, type DescribedCopy } from '../../../state/backup/jobs';
import { useBooks, useOpenBookId } from '../../../state/session/device';
import { bookName } from '../../../text/books';
import { momentText } from '../../../text/dates';
import { appI18n } from '../../../text/i18n';
import { factLine } from '../../../text/lists';
import { Button, Spinner } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';

const REASONS: Record<CopyReason, MessageDescriptor> = {
  import: msg`Before an import`,
  restore: msg`Before a restore`,
  merge: msg`Before merging players`,
  deletion: msg`Before the book was deleted`,
  upgrade: msg`Before an app update`,
  daily: msg`Daily copy`,
};

const contentsText = ({ games, players, payments }: Contents) =>
  factLine(
    plural(games, { one: '# game', other: '# games' }),
    plural(players, { one: '# player', other: '# players' }),
    plural(payments, { one: '# payment', other: '# payments' }),
  );

interface RowProps {
  copy: DescribedCopy;
  namesBook: boolean;
  onRestore?: () => void;
  onExport: () => void;
}

function CopyRow({ copy, namesBook, onRestore, onExport }: RowProps) {
  const { createdAt, contents, reason, passesAudit, cover } = copy;
  const moment = momentText(createdAt);
  return (
    <Row
      icon={passesAudit ? onRestore && RotateCcw : TriangleAlert}
      title={moment}
      titleTone={passesAudit ? undefined : 'caution'}
      subtitle={
        <>
          {namesBook && cover && <Text variant="label">{bookName(appI18n, cover)}</Text>}
          {contents && <Text variant="caption">{contentsText(contents)}</Text>}
          <Text variant="caption" tone="muted">
            {factLine(
              appI18n._(REASONS[reason]),
              !passesAudit && t`It has a fault, and can only be exported as a rescue file`,
            )}
          </Text>
        </>
      }
      action={
        <IconButton
          icon={Upload}
          tone="primary"
          label={t`Export the copy of ${moment}`}
          testID="export-safety-copy"
          onPress={onExport}
        />
      }
      testID={passesAudit ? 'restore-safety-copy' : 'faulty-safety-copy'}
      onPress={passesAudit ? onRestore : undefined}
    />
  );
}

interface Props {
  /** Leaves out the copies of the device's other books. */
  forOpenBook?: boolean;
  /** Without it, copies can only be exported. */
  onRestore?: (copy: SafetyCopy) => void;
  /** Also called as a copy is chosen: iOS would draw this sheet over its own. */
  onClose: () => void;
}

/** It reads no database, so the screen for a damaged one shows it too. */
export function SafetyCopiesSheet({ forOpenBook, onRestore, onClose }: Props) {
  const { data, error, refetch } = useSafetyCopies();
  const openId = useOpenBookId();
  const books = useBooks();
  const copies = data && forOpenBook ? copiesFor(openId, books, data) : data;
  const namesBook = books.length > 1 || !!copies?.some(({ cover }) => cover && cover.id !== openId);
  const megabytes = COPIES_MAX_BYTES / 2 ** 20;

  function choose(deed: (copy: SafetyCopy) => void, copy: SafetyCopy) {
    onClose();
    deed(copy);
  }

  return (
    <Sheet
      title={t`Safety copies`}
      subtitle={
        onRestore && copies?.length
          ? t`Tap a copy to restore it, or its arrow to export it`
          : undefined
      }
      onClose={onClose}
    >
      {error && (
        <Notice
          message={t`The safety copies could not be read.`}
          action={<Button small variant="quiet" label={t`Try again`} onPress={() => refetch()} />}
        />
      )}
      {!copies && !error && <Spinner />}
      {copies?.length === 0 && <EmptyState icon={History} title={t`No safety copies yet`} />}
      {copies && copies.length > 0 && (
        <Paper>
          {copies.map((copy) => (
            <CopyRow
              key={copy.name}
              copy={copy}
              namesBook={namesBook}
              onRestore={onRestore && (() => choose(onRestore, copy))}
              onExport={() => choose(exportCopy, copy)}
            />
          ))}
        </Paper>
      )}
      <Text variant="caption" tone="muted">
        {t`The app copies a book before each import, restore, deletion and update, and once a day when it has changed. Older copies are thinned out to stay under ${megabytes} MB. They are lost with this device, so keep a backup too.`}
      </Text>
    </Sheet>
  );
}
