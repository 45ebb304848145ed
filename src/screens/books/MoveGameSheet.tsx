import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { moveGame } from '../../actions/moveGame';
import type { ListedBook } from '../../domain/books/device';
import type { GameLog } from '../../domain/game/log';
import { nameKey } from '../../domain/input/text';
import { playerNamed } from '../../domain/people';
import { usePlayersOf } from '../../state/queries/books';
import { useNameOf } from '../../state/queries/players';
import { useSettings } from '../../state/queries/settings';
import { useOtherBooks } from '../../state/session/device';
import { useAction } from '../../state/useAction';
import { bookName, contentsText } from '../../text/books';
import { appI18n } from '../../text/i18n';
import { listOf } from '../../text/lists';
import { Button } from '../../ui/Button';
import { RadioRow } from '../../ui/ChoiceRow';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useRefusalText } from '../shared/useRefusalText';

/** Whom each name at the table will mean in that book. */
function Matches({ playerIds, book }: { playerIds: string[]; book: ListedBook }) {
  const { data: players } = usePlayersOf(book.id);
  const names = playerIds.map(useNameOf());
  if (!players) return null;
  const added = names.filter((name) => !playerNamed(players, name));
  const known = names.flatMap((name) => {
    const there = playerNamed(players, name)?.name;
    if (there === undefined) return [];
    return nameKey(there) === nameKey(name) ? name : t`${name} (as ${there})`;
  });
  return (
    <Text variant="caption" tone="muted" testID="move-matches">
      {[
        known.length > 0 && t`Already in that book: ${{ names: listOf(known) }}`,
        added.length > 0 && t`Will be added to it: ${{ names: listOf(added) }}`,
      ]
        .filter(Boolean)
        .join('\n')}
    </Text>
  );
}

export function MoveGameSheet({ log: { game }, onClose }: { log: GameLog; onClose: () => void }) {
  const books = useOtherBooks();
  const [chosenId, setChosenId] = useState<string>();
  const moving = useAction(moveGame);
  const { currency } = useSettings();
  const describe = useRefusalText();
  const book = books.find(({ id }) => id === chosenId) ?? books[0];
  if (!book) return null;
  const [name, symbol] = [bookName(appI18n, book), book.summary.currency];

  const submit = async () =>
    (await moving.run({ gameId: game.id, toBookId: book.id }))?.ok &&
    showToast(t`Moved to ${name}`);

  return (
    <Sheet
      title={t`Move to another book`}
      subtitle={t`Its rounds go too. Players match by name.`}
      onClose={onClose}
      footer={
        <>
          {symbol !== currency && (
            <Notice
              kind="caution"
              message={t`${name} is kept in ${symbol}. No amount is converted.`}
              testID="other-currency"
            />
          )}
          <Notice message={describe(moving.failure)} />
          <Button label={t`Move to ${name}`} busy={moving.busy} testID="confirm" onPress={submit} />
        </>
      }
    >
      <Paper role="radiogroup" aria-label={t`Books`}>
        {books.map((other) => (
          <RadioRow
            key={other.id}
            title={bookName(appI18n, other)}
            subtitle={contentsText(other.summary)}
            checked={other === book}
            testID="move-to"
            onChange={() => {
              setChosenId(other.id);
              moving.clearFailure();
            }}
          />
        ))}
      </Paper>
      <Matches playerIds={game.playerIds} book={book} />
    </Sheet>
  );
}
