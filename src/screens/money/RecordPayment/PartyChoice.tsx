import { t } from '@lingui/core/macro';
import { useState } from 'react';

import type { Paise } from '../../../domain/money/paise';
import type { Player } from '../../../domain/records/people';
import { useMoney } from '../../../state/queries/settings';
import { namedBalance } from '../../../text/money';
import { Button } from '../../../ui/Button';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { balanceTone } from '../../../ui/tone';

export interface Party {
  player: Player;
  balance: Paise;
}

interface Props {
  label: string;
  /** What a screen reader calls the button that unfolds the list. */
  changeLabel: string;
  parties: Party[];
  /** What is said when there is nobody to choose. */
  nobody: string;
  chosen: Party | undefined;
  onChoose: (playerId: string) => void;
}

/** A list that folds down to the chosen player, which brings the amount into view. */
export function PartyChoice({ label, changeLabel, parties, nobody, chosen, onChoose }: Props) {
  const [isChanging, setChanging] = useState(false);
  const money = useMoney();
  const isFolded = chosen !== undefined && !isChanging && parties.length > 1;
  const change = (
    <Button
      small
      variant="quiet"
      label={t({ message: 'Change', context: 'verb' })}
      spokenLabel={changeLabel}
      onPress={() => setChanging(true)}
    />
  );
  if (parties.length === 0) return <Notice kind="info" message={nobody} />;
  return (
    <Section title={label} action={isFolded && change}>
      <Paper role="radiogroup" aria-label={label}>
        {(isFolded ? [chosen] : parties).map(({ player, balance }) => (
          <RadioRow
            key={player.id}
            aria-label={namedBalance(player.name, balance, money.currency)}
            leading={<PlayerChip player={player} />}
            title={player.name}
            subtitle={
              <Text variant="label" tone={balanceTone(balance)}>
                {money.balance(balance)}
              </Text>
            }
            checked={player.id === chosen?.player.id}
            onChange={() => {
              setChanging(isFolded);
              onChoose(player.id);
            }}
          />
        ))}
      </Paper>
    </Section>
  );
}
