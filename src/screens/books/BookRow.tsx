import { plural, t } from '@lingui/core/macro';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';

import type { ListedBook } from '../../domain/books/device';
import { exportBook } from '../../state/backup/jobs';
import { useOpenBookId } from '../../state/session/device';
import { switchBook } from '../../state/session/opening';
import { bookName, contentsText, duesText } from '../../text/books';
import { appI18n } from '../../text/i18n';
import { MenuButton } from '../../ui/ActionMenu';
import { BookCover } from '../../ui/BookCover';
import { Row } from '../../ui/Row';
import { Inline, Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

interface Props {
  book: ListedBook;
  place: number;
  /** Whether another book is in use, to be open in its place. */
  canGo: boolean;
  onRename: () => void;
  onPutAwayOrBack: () => void;
  onDelete: () => void;
}

export function BookRow({ book, place, canGo, onRename, onPutAwayOrBack, onDelete }: Props) {
  const { id, isPutAway, summary } = book;
  const isOpen = useOpenBookId() === id;
  const name = bookName(appI18n, book);
  const count = summary.unfinishedCount;
  return (
    <Row
      leading={<BookCover place={place} currency={summary.currency} />}
      title={name}
      subtitle={
        <Stack gap="xs">
          <Text variant="caption" tone="muted">
            {[contentsText(summary), duesText(summary)].filter(Boolean).join('\n')}
          </Text>
          {(isOpen || count > 0) && (
            <Inline wrap gap="xs">
              {isOpen && (
                <Tag
                  tone="primary"
                  icon={Check}
                  label={t({ message: 'Open', context: 'a book is' })}
                />
              )}
              {count > 0 && (
                <Tag
                  tone="caution"
                  label={plural(count, { one: '# unfinished', other: '# unfinished' })}
                />
              )}
            </Inline>
          )}
        </Stack>
      }
      testID={isPutAway ? 'put-away-book' : 'book'}
      onPress={() => switchBook(id)}
      action={
        <MenuButton
          title={name}
          label={t`More actions for ${name}`}
          testID="book-menu"
          items={[
            { label: t`Rename`, icon: Pencil, testID: 'rename-book', onPress: onRename },
            {
              label: t`Export this book`,
              hint: t`A backup of it alone, to hand over`,
              icon: Upload,
              testID: 'export-book',
              onPress: () => void exportBook(id),
            },
            (canGo || isPutAway) && {
              label: isPutAway ? t`Bring back` : t`Put away`,
              hint: isPutAway ? undefined : t`Out of sight, with nothing lost`,
              icon: isPutAway ? ArchiveRestore : Archive,
              testID: isPutAway ? 'bring-back' : 'put-away',
              onPress: onPutAwayOrBack,
            },
            canGo && {
              label: t`Delete book`,
              icon: Trash,
              destructive: true,
              testID: 'delete-book',
              onPress: onDelete,
            },
          ]}
        />
      }
    />
  );
}
