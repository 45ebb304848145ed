import { useState } from 'react';

import { recordOpeningBalances } from '../../actions/adjustments';
import type { Context } from '../../actions/context';
import { findOrAddPlayer } from '../../actions/players';
import { cashInHand } from '../../domain/ledger/account';
import { magnitude, negate, paise, ZERO } from '../../domain/money/paise';
import { activePlayers } from '../../domain/people';
import { accept } from '../../domain/result';
import { usePlayers } from '../../state/players';
import { useMoney } from '../../state/settings';
import { useFund } from '../../state/ledger';
import { useAction, useFormId } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import type { ScreenProps } from '../routes';
import { NameEntry } from '../shared/NameEntry';
import { useRefusalText } from '../shared/refusalText';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { BalanceField, BLANK, type TypedBalance } from './BalanceField';

const recordToday = (
  context: Context,
  input: Omit<Parameters<typeof recordOpeningBalances>[1], 'date'>,
) => recordOpeningBalances(context, { ...input, date: context.now() });

export function OpeningBalancesScreen({ navigation }: ScreenProps<'OpeningBalances'>) {
  const [id] = useFormId();
  const [typed, setTyped] = useState<Record<string, TypedBalance>>({});
  const [fundText, setFundText] = useState('');
  const [reason, setReason] = useState('Brought over from paper');
  const [name, setName] = useState('');
  const [tried, setTried] = useState(false);
  const save = useAction(recordToday);
  const add = useAction(findOrAddPlayer);
  const cashNow = useFund()?.cash ?? ZERO;
  const money = useMoney();
  const describe = useRefusalText();

  const read = (text: string) => (text.trim() === '' ? accept(ZERO) : money.parse(text));
  const errorOf = (text: string) => {
    const amount = read(text);
    return tried && !amount.ok ? describe(amount.refusal) : undefined;
  };
  const valueOf = (text: string) => {
    const amount = read(text);
    return amount.ok ? amount.value : ZERO;
  };
  const texts = [fundText, ...Object.values(typed).map(({ text }) => text)];
  const isReadable = texts.every((text) => read(text).ok);
  const isEmpty = texts.every((text) => valueOf(text) === 0);
  const fund = valueOf(fundText);
  const balances = Object.entries(typed).map(([playerId, { side, text }]) => ({
    playerId,
    amount: side === 'owes' ? valueOf(text) : negate(valueOf(text)),
  }));
  const cash = paise(
    cashNow +
      cashInHand(
        fund,
        balances.map(({ amount }) => ({ balance: amount })),
      ),
  );
  const guard = useLeaveGuard(texts.some((text) => text !== ''));
  const isAboutReason =
    save.failure?.code === 'reasonBlank' || save.failure?.code === 'noteTooLong';

  function problem() {
    if (tried && !isReadable) return 'Correct the amounts that are marked above.';
    if (tried && isEmpty) return 'Enter at least one amount.';
    return isAboutReason ? undefined : describe(save.failure);
  }

  async function submit() {
    setTried(true);
    if (!isReadable || isEmpty || !(await save.run({ id, balances, fund, reason }))?.ok) return;
    guard.allowLeaving();
    showToast('Opening balances saved');
    navigation.goBack();
  }

  async function addPlayer() {
    if ((await add.run({ name }))?.ok) setName((now) => (now === name ? '' : now));
  }

  return (
    <Screen
      title="Opening balances"
      subtitle="Move over from paper"
      footer={
        <>
          <Notice message={problem()} />
          <Inline>
            <Stack fill>
              <Text tone="muted">
                {cash < 0 ? 'You will have advanced' : 'Cash in hand will be'}
              </Text>
            </Stack>
            <Text variant="figure" testID="implied-cash">
              {money.format(magnitude(cash))}
            </Text>
          </Inline>
          <Button label="Save balances" busy={save.busy} testID="save-balances" onPress={submit} />
        </>
      }
    >
      <Section title="Who owes and who gets" note="Added to any balance here">
        <Stack>
          {activePlayers(usePlayers()).map((player, place) => (
            <BalanceField
              key={player.id}
              name={player.name}
              place={place}
              value={typed[player.id] ?? BLANK}
              error={errorOf(typed[player.id]?.text ?? '')}
              onChange={(value) => setTyped((all) => ({ ...all, [player.id]: value }))}
            />
          ))}
          <NameEntry
            value={name}
            onChangeText={setName}
            onAdd={addPlayer}
            error={describe(add.failure)}
          />
        </Stack>
      </Section>
      <TextField
        label="Welfare fund on paper"
        prefix={money.currency}
        inputMode="decimal"
        placeholder="0"
        testID="opening-fund"
        value={fundText}
        onChangeText={setFundText}
        error={errorOf(fundText)}
      />
      <TextField
        label="Reason"
        value={reason}
        onChangeText={setReason}
        error={isAboutReason ? describe(save.failure) : undefined}
      />
      {guard.dialog}
    </Screen>
  );
}
