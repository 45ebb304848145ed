import { plural, t } from '@lingui/core/macro';
import { Fragment } from 'react';

import { useOtherBooks } from '../../../state/session/device';
import { switchBook } from '../../../state/session/opening';
import { bookName } from '../../../text/books';
import { momentText } from '../../../text/dates';
import { playTitle } from '../../../text/gameTypes';
import { appI18n } from '../../../text/i18n';
import { factLine, listOf } from '../../../text/lists';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';

/** From the device's list, so that no other book is opened for it. */
export function GamesInOtherBooks() {
  const books = useOtherBooks().filter(({ summary }) => summary.unfinishedCount > 0);
  if (books.length === 0) return null;
  return (
    <Section title={t`Unfinished in other books`}>
      <Paper>
        {books.map((book) => {
          const name = bookName(appI18n, book);
          const { unfinished, unfinishedCount } = book.summary;
          const older = unfinishedCount - unfinished.length;
          return (
            <Fragment key={book.id}>
              {unfinished.map((game) => (
                <Row
                  chevron
                  key={game.id}
                  leading={<GameTypeCard type={game.type} />}
                  title={factLine(name, playTitle(game))}
                  subtitle={`${listOf(game.players)}\n${momentText(game.updatedAt)}`}
                  testID="other-book-game"
                  onPress={() => switchBook(book.id, `/game/${game.id}`)}
                />
              ))}
              {older > 0 && (
                <Row
                  chevron
                  title={factLine(
                    name,
                    plural(older, { one: '# older game', other: '# older games' }),
                  )}
                  testID="other-book-games"
                  onPress={() => switchBook(book.id)}
                />
              )}
            </Fragment>
          );
        })}
      </Paper>
    </Section>
  );
}
