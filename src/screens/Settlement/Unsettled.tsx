import Banknote from 'lucide-react-native/icons/banknote';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { reopenGame } from '../../actions/play';
import { settleGame } from '../../actions/settleGame';
import type { GameLog } from '../../domain/game/log';
import { magnitude } from '../../domain/money/paise';
import type { PaymentMethod } from '../../domain/records/books';
import { isPool } from '../../domain/records/rules';
import { offeredSplits, outcomeOf } from '../../domain/settlement/outcome';
import { GAME_TYPE_NAMES, plural } from '../../domain/words';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { useAction, useFormId } from '../../state/useAction';
import { MenuButton } from '../../ui/ActionMenu';
import { Button } from '../../ui/Button';
import { CheckRow } from '../../ui/ChoiceRow';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useAppNavigation } from '../routes';
import { DiscardGameDialog } from '../shared/DiscardGameDialog';
import { MethodChoice } from '../shared/MethodChoice';
import { useRefusalText } from '../shared/refusalText';
import { PotPanel, SettlementLines } from '../shared/SettlementSummary';
import { StakeSheet } from '../shared/StakeSheet';
import { SplitChoice, useSplitForm } from './SplitChoice';

export function Unsettled({ log }: { log: GameLog }) {
  const { game } = log;
  const gameId = game.id;
  const navigation = useAppNavigation();
  const nameOf = useNameOf();
  const money = useMoney();
  const describe = useRefusalText();
  const [settlementId] = useFormId();
  const [paidIds, setPaidIds] = useState<string[]>([]);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [open, setOpen] = useState<'stake' | 'discard' | null>(null);
  const form = useSplitForm(log);
  const settle = useAction(settleGame);
  const reopen = useAction(reopenGame);
  const outcome = outcomeOf(log, form.split);
  const payers = outcome.ok ? outcome.value.lines.filter((line) => line.net !== 0) : [];

  function confirm() {
    if (!outcome.ok || !form.isReadable) return;
    const paidNow = Object.fromEntries(paidIds.map((id) => [id, method]));
    void settle.run({ gameId, settlementId, split: form.split, paidNow });
  }

  const backToGame = async () =>
    (await reopen.run({ gameId }))?.ok && navigation.popTo('Scoreboard', { gameId });

  return (
    <Screen
      title="Settlement"
      subtitle={`${GAME_TYPE_NAMES[game.type]} · ${plural(log.rounds.length, 'round')}`}
      actions={
        <MenuButton
          title="This game"
          testID="settlement-menu"
          items={[
            {
              label: 'Reopen the game',
              icon: RotateCcw,
              testID: 'reopen-game',
              onPress: backToGame,
            },
            { label: 'Stake and welfare', icon: Banknote, onPress: () => setOpen('stake') },
            {
              label: 'Discard game',
              icon: Trash,
              destructive: true,
              onPress: () => setOpen('discard'),
            },
          ]}
        />
      }
      footer={
        <>
          <Notice
            message={describe(outcome.ok ? (settle.failure ?? reopen.failure) : outcome.refusal)}
          />
          <Button
            label="Confirm settlement"
            busy={settle.busy}
            testID="confirm-settlement"
            onPress={confirm}
          />
        </>
      }
    >
      {isPool(game.type) && offeredSplits(log).length > 1 && <SplitChoice log={log} form={form} />}
      {outcome.ok && <PotPanel outcome={outcome.value} />}
      {outcome.ok && <SettlementLines outcome={outcome.value} />}
      {payers.length > 0 && (
        <Section
          title="Paid now"
          note="The rest goes to the ledger"
          action={
            <Button
              small
              variant="quiet"
              label="Everyone"
              testID="paid-all"
              onPress={() => setPaidIds(game.playerIds)}
            />
          }
        >
          <Paper>
            {payers.map(({ playerId, net }) => (
              <CheckRow
                key={playerId}
                title={`${nameOf(playerId)} ${net < 0 ? 'paid' : 'was paid'} ${money.format(magnitude(net))}`}
                testID={`paid-${game.playerIds.indexOf(playerId)}`}
                checked={paidIds.includes(playerId)}
                onChange={(paid) =>
                  setPaidIds(
                    paid ? [...paidIds, playerId] : paidIds.filter((id) => id !== playerId),
                  )
                }
              />
            ))}
          </Paper>
          {paidIds.length > 0 && <MethodChoice value={method} onChange={setMethod} />}
        </Section>
      )}
      {open === 'stake' && <StakeSheet game={game} onClose={() => setOpen(null)} />}
      {open === 'discard' && <DiscardGameDialog gameId={gameId} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
