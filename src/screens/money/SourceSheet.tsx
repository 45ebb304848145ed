import { dateText } from '../../text/dates';
import { partyName, partyTitle } from '../../text/party';
import { paymentMethodName } from '../../text/ledger';
import { magnitude } from '../../domain/money/paise';
import type { Adjustment, Payment } from '../../domain/records/ledger';
import { plural } from '../../domain/words';
import { usePaging, useSource } from '../../state/queries/ledger';
import { useNameOf } from '../../state/queries/players';
import { useMoney, type Money } from '../../state/queries/settings';
import { Button } from '../../ui/Button';
import { Paper } from '../../ui/Paper';
import { Section } from '../../ui/Section';
import { useAppNavigation } from '../routes';
import { EntrySheet } from './EntrySheet';
import { GameRow } from '../shared/GameRow';

const FIRST_GAMES = 5;

/** The record that posted a line of a statement. */
export interface Source {
  kind: 'payment' | 'adjustment';
  id: string;
}

interface Wording {
  title: string;
  words: string;
  facts: [string, string][];
}

function wordingOf(
  record: Payment | Adjustment,
  nameOf: (id: string) => string,
  money: Money,
): Wording {
  const sum = money.format(magnitude(record.amount));
  const date: [string, string] = ['Date', dateText(record.date)];
  if ('method' in record) {
    const { fromId, toId, method, note } = record;
    return {
      title: `Payment of ${sum}`,
      words: `${sum} from ${partyName(fromId, nameOf)} to ${partyName(toId, nameOf)}`,
      facts: [
        ['From', partyTitle(fromId, nameOf)],
        ['To', partyTitle(toId, nameOf)],
        ['Paid by', paymentMethodName(method)],
        date,
        ['Note', note],
      ],
    };
  }
  const { kind, playerId, bearerId, amount, reason } = record;
  const name = nameOf(playerId);
  if (kind === 'opening') {
    return {
      title: 'Opening balance',
      words: `${name} ${money.balance(amount)}, brought over`,
      facts: [['Player', name], ['Balance', money.balance(amount)], date, ['Reason', reason]],
    };
  }
  return {
    title: `Write-off of ${sum}`,
    words: `${sum} written off for ${name}`,
    facts: [
      [amount < 0 ? 'Owed by' : 'Given up by', name],
      [amount < 0 ? 'Borne by' : 'Given to', bearerId ? nameOf(bearerId) : 'Welfare fund'],
      date,
      ['Reason', reason],
    ],
  };
}

/** A payment or an adjustment, leading to each game that it counts against. */
export function SourceSheet({ source, onClose }: { source: Source; onClose: () => void }) {
  const navigation = useAppNavigation();
  const { limit, loadMore } = usePaging(FIRST_GAMES);
  const found = useSource(source.kind, source.id, limit);
  const nameOf = useNameOf();
  const money = useMoney();
  if (!found) return null;

  const { record, games, count } = found;
  const { words, ...wording } = wordingOf(record, nameOf, money);
  return (
    <EntrySheet {...wording} removal={{ ...source, words }} onClose={onClose}>
      {count > 0 && (
        <Section title={`Counts against ${plural(count, 'game')}`}>
          <Paper>
            {games.map((game) => (
              <GameRow
                key={game.id}
                game={game}
                testID="against-game"
                onPress={() => {
                  onClose();
                  navigation.navigate('GameDetail', { gameId: game.id });
                }}
              />
            ))}
          </Paper>
          {games.length < count && (
            <Button
              small
              variant="quiet"
              label="Show earlier games"
              onPress={() => loadMore(games.length)}
            />
          )}
        </Section>
      )}
    </EntrySheet>
  );
}
