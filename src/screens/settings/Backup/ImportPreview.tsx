import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Chosen, Incoming, IncomingBook } from '../../../state/backup/jobs';
import { bookName } from '../../../text/books';
import { momentText } from '../../../text/dates';
import { appI18n } from '../../../text/i18n';
import { factLine } from '../../../text/lists';
import { Segmented } from '../../../ui/Choice';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Paper } from '../../../ui/Paper';
import { RuledBox } from '../../../ui/Row';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { BookChanges, changesAnything } from './BookChanges';

function BookTitle({ book, isBrief }: { book: IncomingBook; isBrief?: boolean }) {
  const { built, replaces, counts } = book;
  const replaced = isBrief ? t`Replaced, with nothing lost` : t`Replaces the book here`;
  return (
    <Inline wrap justify="space-between" style={styles.title} testID="preview-book">
      <Text variant="label">{bookName(appI18n, replaces ?? built)}</Text>
      <Text variant="caption" tone="muted">
        {factLine(
          replaces ? replaced : t`New on this device`,
          isBrief && plural({ games: counts.games }, { one: '# game', other: '# games' }),
        )}
      </Text>
    </Inline>
  );
}

/** Those that lose anything come first and in full. The rest get a line each. */
function EachBook({ books }: { books: IncomingBook[] }) {
  const inFull = books.length === 1 ? books : books.filter(changesAnything);
  const inBrief = books.filter((book) => !inFull.includes(book));
  return (
    <>
      {inFull.map((book) => (
        <Stack key={book.built.id} gap="xs">
          <BookTitle book={book} />
          <BookChanges book={book} firstBalances={1} />
        </Stack>
      ))}
      {inBrief.length > 0 && (
        <Paper>
          {inBrief.map((book) => (
            <RuledBox key={book.built.id}>
              <BookTitle isBrief book={book} />
            </RuledBox>
          ))}
        </Paper>
      )}
    </>
  );
}

function Assurances({ staying, replacesAny }: { staying: number; replacesAny: boolean }) {
  const others = plural(staying, {
    one: 'Your other book stays as it is.',
    other: 'Your # other books stay as they are.',
  });
  const lines = [
    staying > 0 && others,
    replacesAny && t`What is here now is kept as a safety copy.`,
  ];
  if (!lines.some(Boolean)) return null;
  return (
    <Text variant="caption" tone="muted" testID="preview-assurances">
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}

function wording({ createdAt, isSafetyCopy }: Incoming, replacesAll: boolean) {
  const moment = momentText(createdAt);
  if (replacesAll) {
    const message = isSafetyCopy
      ? t`Everything goes back to the safety copy of ${moment}.`
      : t`Everything goes back to the backup of ${moment}.`;
    return { title: t`Replace all data?`, message };
  }
  const title = isSafetyCopy ? t`Restore this copy?` : t`Restore this backup?`;
  return { title, message: t`Made ${moment}` };
}

interface Props {
  backup: Incoming;
  onConfirm: (chosen: Chosen) => void;
  onCancel: () => void;
}

export function ImportPreview({ backup, onConfirm, onCancel }: Props) {
  const [way, setWay] = useState<'replace' | 'add'>('replace');
  const asNewBook = way === 'add';
  const books = backup.books.map((book) => (asNewBook ? { ...book, replaces: undefined } : book));
  const staying = backup.staying.length + Number(asNewBook);
  const inUse = ({ replaces, loss }: IncomingBook) =>
    replaces !== undefined && (!loss || replaces.summary.firstUse !== null);
  const replacesAny = books.some(inUse);
  const hasChoice = backup.isUnnamed && backup.books.some(inUse);
  const needsNames = !asNewBook && books.length + staying > 1;

  return (
    <ConfirmDialog
      {...wording(backup, replacesAny && staying === 0 && !hasChoice)}
      destructive={replacesAny}
      confirmLabel={replacesAny ? t`Replace` : t({ message: 'Restore', context: 'a safety copy' })}
      onConfirm={() => onConfirm({ ...backup, asNewBook })}
      onCancel={onCancel}
    >
      {hasChoice && (
        <Segmented
          label={t`Where it goes`}
          options={[
            { value: 'replace', label: t`Replace this book` },
            { value: 'add', label: t`Add as new` },
          ]}
          value={way}
          onChange={setWay}
          testIDPrefix="import"
        />
      )}
      {needsNames ? (
        <EachBook books={books} />
      ) : (
        <BookChanges book={books[0]!} firstBalances={hasChoice ? 1 : undefined} />
      )}
      <Assurances staying={staying} replacesAny={replacesAny} />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ title: { rowGap: 0 } });
