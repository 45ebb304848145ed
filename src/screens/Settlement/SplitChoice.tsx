import { useState } from 'react';

import type { GameLog } from '../../domain/game/log';
import { replay } from '../../domain/game/replay';
import { seatsIn } from '../../domain/game/table';
import type { Paise } from '../../domain/money/paise';
import { offeredSplits } from '../../domain/settlement/outcome';
import { poolLeader, poolPrize, type Split } from '../../domain/settlement/pool';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { Segmented } from '../../ui/Choice';
import { RadioRow } from '../../ui/ChoiceRow';
import { Paper } from '../../ui/Paper';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useRefusalText } from '../shared/refusalText';
import { splitWorking } from './splitWorking';

const LABELS = { winner: 'Winner', equal: 'Equal', drops: 'Drops', manual: 'Manual' };

export function useSplitForm(log: GameLog) {
  const money = useMoney();
  const [chosen, setMethod] = useState<Split['method']>('winner');
  const [chosenId, setWinnerId] = useState<string | null>(null);
  const [texts, setTexts] = useState<Record<string, string>>({});
  // A corrected stake can take away the split that was chosen.
  const method = offeredSplits(log).includes(chosen) ? chosen : 'winner';
  const winnerId = chosenId ?? poolLeader(log);

  const parsed = Object.entries(texts).flatMap(([id, text]) =>
    text.trim() === '' ? [] : [[id, money.parse(text)] as const],
  );
  const amounts: Record<string, Paise> = Object.fromEntries(
    parsed.flatMap(([id, r]) => (r.ok ? [[id, r.value]] : [])),
  );
  const errors = Object.fromEntries(parsed.flatMap(([id, r]) => (r.ok ? [] : [[id, r.refusal]])));
  const splits = { winner: { winnerId }, manual: { amounts }, equal: {}, drops: {} };
  const split = { method, ...splits[method] } as Split;
  const isReadable = method !== 'manual' || Object.keys(errors).length === 0;
  return { split, isReadable, winnerId, texts, errors, setMethod, setWinnerId, setTexts };
}

export function SplitChoice({
  log,
  form,
}: {
  log: GameLog;
  form: ReturnType<typeof useSplitForm>;
}) {
  const nameOf = useNameOf();
  const money = useMoney();
  const describe = useRefusalText();
  const { method } = form.split;
  const seats = seatsIn(replay(log).table);
  const offered = offeredSplits(log);
  const seatOf = (playerId: string) => log.game.playerIds.indexOf(playerId);
  return (
    <Section title={`How is the ${money.format(poolPrize(log))} prize paid?`}>
      <Segmented
        label="Prize split"
        options={offered.map((value) => ({ value, label: LABELS[value] }))}
        value={method}
        onChange={form.setMethod}
        testIDPrefix="split"
      />
      {method === 'winner' && (
        <Paper role="radiogroup" aria-label="Winner">
          {seats.map(({ playerId, total }) => (
            <RadioRow
              key={playerId}
              title={nameOf(playerId)}
              subtitle={`Total ${total}`}
              testID={`winner-${seatOf(playerId)}`}
              checked={playerId === form.winnerId}
              onChange={() => form.setWinnerId(playerId)}
            />
          ))}
        </Paper>
      )}
      {(method === 'equal' || method === 'drops') && (
        <Text testID="split-working">{splitWorking(log, method, money, nameOf)}</Text>
      )}
      {method === 'manual' &&
        seats.map(({ playerId }) => (
          <TextField
            key={playerId}
            label={nameOf(playerId)}
            prefix={money.currency}
            inputMode="decimal"
            placeholder="0"
            testID={`manual-${seatOf(playerId)}`}
            value={form.texts[playerId] ?? ''}
            error={describe(form.errors[playerId])}
            onChangeText={(text) => form.setTexts({ ...form.texts, [playerId]: text })}
          />
        ))}
      {!offered.includes('drops') && (
        <Text variant="caption" tone="muted">
          A split by drops would leave less than one buy-in to share.
        </Text>
      )}
    </Section>
  );
}
