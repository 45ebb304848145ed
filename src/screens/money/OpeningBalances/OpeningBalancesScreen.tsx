import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';

import { recordOpeningBalances } from '../../../actions/adjustments';
import { checkDay, dayOf } from '../../../domain/days';
import { cashInHand, type Account } from '../../../domain/ledger/account';
import { magnitude, negate, paise, ZERO, type Paise } from '../../../domain/money/paise';
import { activePlayers } from '../../../domain/people';
import { accept } from '../../../domain/result';
import { listOf } from '../../../text/lists';
import { now } from '../../../state/clock';
import { usePosition } from '../../../state/queries/ledger';
import { usePlayers } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useAction, useFormId } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import { useAppNavigation } from '../../routes';
import { AmountField } from '../AmountField';
import { DateField } from '../../shared/DateField';
import { NameEntry } from '../../shared/NameEntry/NameEntry';
import { useTypedPlayer } from '../../shared/NameEntry/useTypedPlayer';
import { useRefusalText } from '../../shared/useRefusalText';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { BalanceField, type TypedBalance } from './BalanceField';

const header = () => ({ title: t`Opening balances`, subtitle: t`Move over from paper` });
const usualReason = () => t`Brought over from paper`;
/** The footer is pinned above the keyboard, and must leave room for the field being typed in. */
const FOOTER_SCALE = 1.4;

function unreadableText(players: string[], isFundAmongThem: boolean): string | undefined {
  if (players.length === 0)
    return isFundAmongThem ? t`Correct the amount for the fund.` : undefined;
  const names = isFundAmongThem ? players.join(', ') : listOf(players);
  return isFundAmongThem
    ? t`Correct the amount for ${names} and the fund.`
    : t`Correct the amount for ${names}.`;
}

export function OpeningBalancesScreen() {
  const position = usePosition();
  return position ? <PaperForm {...position} /> : <Screen {...header()} />;
}

function PaperForm({ accounts, cash: cashNow }: { accounts: Account[]; cash: Paise }) {
  const navigation = useAppNavigation();
  const players = activePlayers(usePlayers());
  const [id] = useFormId();
  const [typed, setTyped] = useState<Record<string, TypedBalance>>({});
  const [fundText, setFundText] = useState('');
  const [reason, setReason] = useState(usualReason);
  const [day, setDay] = useState(() => dayOf(now()));
  const newcomer = useTypedPlayer();
  /** Those added here stay under the rest, where they were typed, and not in their place by name. */
  const [addedIds, setAddedIds] = useState<string[]>([]);
  /** Those whom Save found typed but not added. They have had no chance of an amount yet. */
  const [lateIds, setLateIds] = useState<string[]>([]);
  const [tried, setTried] = useState(false);
  const save = useAction(recordOpeningBalances);
  const money = useMoney();
  const describe = useRefusalText();
  const setBalance = useCallback(
    (playerId: string, value: TypedBalance) => setTyped((all) => ({ ...all, [playerId]: value })),
    [],
  );

  const read = (text = '') => (text.trim() === '' ? accept(ZERO) : money.parse(text));
  const errorOf = (text?: string) => {
    const amount = read(text);
    return tried && !amount.ok ? describe(amount.refusal) : undefined;
  };
  const valueOf = (text: string) => {
    const amount = read(text);
    return amount.ok ? amount.value : ZERO;
  };

  const fund = valueOf(fundText);
  const balances = Object.entries(typed).map(([playerId, { side, text }]) => ({
    playerId,
    amount: side === 'owes' ? valueOf(text) : negate(valueOf(text)),
  }));
  const asAccounts = balances.map(({ amount }) => ({ balance: amount }));
  const cash = paise(cashNow + cashInHand(fund, asAccounts));
  const isEmpty = fund === 0 && balances.every(({ amount }) => amount === 0);
  const unreadable = unreadableText(
    players.filter((player) => !read(typed[player.id]?.text).ok).map((player) => player.name),
    !read(fundText).ok,
  );
  const texts = [newcomer.name, fundText, ...Object.values(typed).map(({ text }) => text)];
  const guard = useLeaveGuard(texts.some((text) => text !== '') || reason !== usualReason());
  const isAboutReason =
    save.failure?.code === 'reasonBlank' || save.failure?.code === 'noteTooLong';

  /** It is said beside the button, because the field at fault may be a long scroll away. */
  function problem() {
    if (tried && (newcomer.failure || newcomer.question))
      return t`Finish adding the name under the list, or clear it.`;
    if (tried && unreadable) return unreadable;
    if (tried && isEmpty) return t`Enter at least one amount.`;
    if (tried && checkDay(day, now())) return t`Correct the date.`;
    return isAboutReason ? t`Correct the reason, at the foot of the form.` : describe(save.failure);
  }

  async function submit() {
    const pending = await newcomer.finish();
    const late = pending.filter((playerId) => playerId !== undefined);
    setAddedIds((ids) => [...ids, ...late]);
    setLateIds(late);
    setTried(late.length === 0);
    if (pending.length > 0 || unreadable || isEmpty || checkDay(day, now())) return;
    if (!(await save.run({ id, balances, fund, reason, day }))?.ok) return;
    guard.allowLeaving();
    showToast(t`Opening balances saved`);
    navigation.goBack();
  }

  const awaited = players.filter((one) => lateIds.includes(one.id) && !typed[one.id]?.text);
  const names = listOf(awaited.map(({ name }) => name));
  const rows = [...players].sort((a, b) => addedIds.indexOf(a.id) - addedIds.indexOf(b.id));
  return (
    <Screen
      {...header()}
      footer={
        <>
          <Notice message={problem()} />
          <Notice
            kind="info"
            testID="added-late"
            message={names && t`Added ${names}. Enter their amount, or save without one.`}
          />
          <Inline wrap justify="space-between">
            <Text variant="label" tone="muted" maxFontSizeMultiplier={FOOTER_SCALE}>
              {cash < 0 ? t`The cash box will be short by` : t`Cash in hand will be`}
            </Text>
            <Text variant="figure" maxFontSizeMultiplier={FOOTER_SCALE} testID="implied-cash">
              {money.format(magnitude(cash))}
            </Text>
          </Inline>
          <Button
            label={t`Save balances`}
            busy={save.busy}
            testID="save-balances"
            onPress={submit}
          />
        </>
      }
    >
      <Section
        title={t`Who owes and who gets`}
        hint={rows.length === 0 ? t`Add each player in your notebook, one at a time.` : undefined}
      >
        {rows.length > 0 && (
          <Paper>
            {rows.map((player, place) => (
              <BalanceField
                key={player.id}
                player={player}
                place={place}
                balance={accounts.find(({ playerId }) => playerId === player.id)?.balance ?? ZERO}
                value={typed[player.id]}
                error={errorOf(typed[player.id]?.text)}
                onChange={setBalance}
              />
            ))}
          </Paper>
        )}
        <NameEntry
          typed={newcomer}
          onPick={(playerId) => setAddedIds((ids) => [...ids, playerId])}
        />
      </Section>
      <AmountField
        label={t`Welfare fund on paper`}
        hint={t`Booked as a deposit.`}
        placeholder="0"
        testID="opening-fund"
        value={fundText}
        onChangeText={setFundText}
        error={errorOf(fundText)}
      />
      <DateField label={t`Date`} testID="entry-day" value={day} onChange={setDay} />
      <TextField
        label={t`Reason`}
        testID="reason"
        value={reason}
        onChangeText={(text) => {
          setReason(text);
          save.clearFailure();
        }}
        error={isAboutReason ? describe(save.failure) : undefined}
      />
      {guard.dialog}
    </Screen>
  );
}
