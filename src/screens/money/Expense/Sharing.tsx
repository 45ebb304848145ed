import { plural, t } from '@lingui/core/macro';

import type { PlayerAmount } from '../../../domain/ledger/position';
import { LIMITS } from '../../../domain/limits';
import { paise, type Paise } from '../../../domain/money/paise';
import type { Player } from '../../../domain/records/people';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { factLine, listOf } from '../../../text/lists';
import { fundText } from '../../../text/money';
import { Button } from '../../../ui/Button';
import { Segmented } from '../../../ui/Choice';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Text } from '../../../ui/Text';
import { EqualShareRow, TypedShareRow } from './ShareRows';
import type { ExpenseFields } from './typedExpense';

const ways = () =>
  [
    { value: 'equal', label: t`Equal shares` },
    { value: 'shares', label: t`Typed shares` },
    { value: 'fund', label: t`The fund` },
  ] as const;

interface Props {
  fields: ExpenseFields;
  players: Player[];
  shares: PlayerAmount[];
  /** Those whose typed share cannot be read. */
  wrongIds: string[];
  /** As it would be without this expense. */
  fund: Paise;
  amount: Paise;
  onChange: (part: Partial<ExpenseFields>) => void;
}

/** Who bears an expense, and how much each. */
export function Sharing({ fields, players, shares, wrongIds, fund, amount, onChange }: Props) {
  const { by, tickedIds, shareTexts } = fields;
  const money = useMoney();
  const [before, after] = [money.format(fund), money.format(paise(fund - amount))];
  const areAllTicked = shares.length === players.length;

  function toggle(playerId: string) {
    const others = tickedIds.filter((id) => id !== playerId);
    onChange({ tickedIds: tickedIds.includes(playerId) ? others : [...others, playerId] });
  }

  const rowOf = (player: Player, place: number) =>
    by === 'equal' ? (
      <EqualShareRow
        key={player.id}
        player={player}
        place={place}
        share={shares.find(({ playerId }) => playerId === player.id)?.amount}
        onToggle={() => toggle(player.id)}
      />
    ) : (
      <TypedShareRow
        key={player.id}
        player={player}
        place={place}
        text={shareTexts[player.id] ?? ''}
        isWrong={wrongIds.includes(player.id)}
        onChange={(text) => onChange({ shareTexts: { ...shareTexts, [player.id]: text } })}
      />
    );

  return (
    <>
      <Segmented
        label={t`Who bears it`}
        options={ways()}
        value={by}
        onChange={(next) => onChange({ by: next })}
        testIDPrefix="borne"
      />
      {by === 'fund' && (
        <Notice
          kind={amount > fund ? 'caution' : 'info'}
          testID="fund-left"
          message={
            amount > 0 && amount <= fund
              ? t`The fund has ${before}, and will have ${after}.`
              : fundText(fund, money.currency)
          }
        />
      )}
      {by !== 'fund' && players.length > 0 && <Paper>{players.map(rowOf)}</Paper>}
      {by === 'equal' && players.length > 2 && (
        <Button
          small
          variant="quiet"
          label={areAllTicked ? t`Tick nobody` : t`Tick everyone`}
          testID="tick-all"
          onPress={() => onChange({ tickedIds: areAllTicked ? [] : players.map(({ id }) => id) })}
        />
      )}
    </>
  );
}

/** Repeats the shares beside the button, when the list is too long to show them all. */
export function SharesOutOfView({ shares, listed }: { shares: PlayerAmount[]; listed: string[] }) {
  const nameOf = useNameOf();
  const money = useMoney();
  const below = listed.slice(LIMITS.table);
  if (!shares.some(({ playerId, amount }) => amount > 0 && below.includes(playerId))) return null;
  const phrases = [...new Set(shares.map((share) => share.amount))].map((size) => {
    const sharers = shares.filter((share) => share.amount === size);
    const names = listOf(sharers.map(({ playerId }) => nameOf(playerId)));
    const [count, amount] = [sharers.length, money.format(size)];
    return plural(count, {
      one: `${amount} for ${names}`,
      other: `${amount} each for # players: ${names}`,
    });
  });
  return (
    <Text variant="caption" numberOfLines={5} maxFontSizeMultiplier={1.4} testID="all-portions">
      {factLine(...phrases)}
    </Text>
  );
}
