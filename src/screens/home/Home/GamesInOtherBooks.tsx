import { plural, t } from '@lingui/core/macro';

import { useOtherBooks } from '../../../state/session/device';
import { switchBook } from '../../../state/session/opening';
import { bookName } from '../../../text/books';
import { momentText } from '../../../text/dates';
import { playTitle } from '../../../text/gameTypes';
import { appI18n } from '../../../text/i18n';
import { factLine, listOf } from '../../../text/lists';
import { Button } from '../../../ui/Button';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { useAppNavigation } from '../../routes';

/** Home must cost no more to draw for fifty books than for two. */
const SHOWN = 3;

/** From the device's list, so that no other book is opened for it. */
export function GamesInOtherBooks() {
  const navigation = useAppNavigation();
  const books = useOtherBooks();
  const latest = books
    .flatMap((book) => book.summary.unfinished.map((game) => ({ book, game })))
    .sort((a, b) => b.game.updatedAt - a.game.updatedAt)
    .slice(0, SHOWN);
  if (latest.length === 0) return null;
  const older = books.reduce((sum, { summary }) => sum + summary.unfinishedCount, -latest.length);
  return (
    <Section title={t`Unfinished in other books`}>
      <Paper>
        {latest.map(({ book, game }) => (
          <Row
            chevron
            key={`${book.id}/${game.id}`}
            leading={<GameTypeCard type={game.type} />}
            title={factLine(bookName(appI18n, book), playTitle(game))}
            subtitle={`${listOf(game.players)}\n${momentText(game.updatedAt)}`}
            testID="other-book-game"
            onPress={() => switchBook(book.id, `/game/${game.id}`)}
          />
        ))}
      </Paper>
      {older > 0 && (
        <Button
          variant="quiet"
          label={plural(older, { one: 'Show # older game', other: 'Show # older games' })}
          testID="other-book-games"
          onPress={() => navigation.navigate('Books')}
        />
      )}
    </Section>
  );
}
