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
  /** The others could only give or take an advance, and are listed when asked for. */
  isLikely: (party: Party) => boolean;
  /** What is said when nobody is likely. */
  nobody: string;
  chosen: Party | undefined;
  testID: string;
  onChoose: (playerId: string) => void;
}

/** A list that folds down to the chosen player, which brings the amount into view. */
export function PartyChoice(props: Props) {
  const { label, changeLabel, parties, isLikely, nobody, chosen, testID, onChoose } = props;
  const [isChanging, setChanging] = useState(false);
  const [showsAll, setShowsAll] = useState(() => parties.every(({ balance }) => balance === 0));
  const money = useMoney();
  const isFolded = chosen !== undefined && !isChanging && parties.length > 1;
  const listed = parties.filter((party) => showsAll || isLikely(party) || party === chosen);
  const change = (
    <Button
      small
      variant="quiet"
      label={t({ message: 'Change', context: 'verb' })}
      spokenLabel={changeLabel}
      testID={`change-${testID}`}
      onPress={() => setChanging(true)}
    />
  );
  const showAll = listed.length < parties.length && (
    <Button
      small
      variant="quiet"
      label={t`Show all`}
      testID={`any-${testID}`}
      onPress={() => setShowsAll(true)}
    />
  );
  if (listed.length === 0) return <Notice kind="info" message={nobody} action={showAll} />;
  return (
    <Section title={label} action={isFolded ? change : showAll}>
      <Paper role="radiogroup" aria-label={label}>
        {(isFolded ? [chosen] : listed).map(({ player, balance }) => (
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
