import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { reopenGame } from '../../../actions/play';
import { settleGame } from '../../../actions/settleGame';
import type { GameLog } from '../../../domain/game/log';
import type { Prize, Split } from '../../../domain/game/pay/prize';
import { isFriendly } from '../../../domain/game/rules';
import { paise } from '../../../domain/money/paise';
import { prizeOf } from '../../../domain/settlement/outcome';
import { figuresOf, winnersIn } from '../../../domain/settlement/results';
import { useSettlement } from '../../../state/queries/history';
import { useAction, useFormId } from '../../../state/useAction';
import { roundsText } from '../../../text/counts';
import { gameTitle } from '../../../text/gameTypes';
import { factLine } from '../../../text/lists';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { MoveGameSheet } from '../../books/MoveGameSheet';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { DiscardGameDialog } from '../DiscardGameDialog';
import { DraftNotice } from '../DraftNotice';
import { RulesSheet } from '../Edit/RulesSheet';
import { GameGate } from '../GameGate';
import { ResultLinks, ShareResult } from '../GameResult';
import { useRefusalText } from '../../shared/useRefusalText';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { PotPanel } from './PotPanel';
import { Rematch } from './Rematch';
import { SettlementList } from './SettlementList';
import { SettlementMenu } from './SettlementMenu';
import { SplitMethod, SplitNotes } from './SplitChoice';
import { usePaidNow } from './usePaidNow';
import { useSplitForm } from './useSplitForm';

export function SettlementScreen({ route }: ScreenProps<'Settlement'>) {
  return (
    <GameGate title={t`Settlement`} gameId={route.params.gameId} states={['ended', 'settled']}>
      {(log) => <Settlement log={log} />}
    </GameGate>
  );
}

/** With more lines than this, the screen closes up to keep them all in view. */
const ROOMY_LINES = { forMoney: 3, friendly: 6 };

/** The pot and the prize are known even while the split is not. */
const unsplit = ({ pot, amount }: Prize, { method }: Split) => ({
  pot,
  welfareAmount: paise(pot - amount),
  method,
});

/** One screen before and after Confirm, so that the figures stay where they are. */
function Settlement({ log }: { log: GameLog }) {
  const { game } = log;
  const gameId = game.id;
  const isSettled = game.state === 'settled';
  const navigation = useAppNavigation();
  const describe = useRefusalText();
  const body = useRef<ScrollView>(null);
  const [settlementId] = useFormId();
  const [isPreviewed] = useState(!isSettled);
  const [wasRefused, setRefused] = useState(false);
  const [open, setOpen] = useState<'stake' | 'move' | 'discard' | null>(null);
  const prize = prizeOf(log);
  const form = useSplitForm(prize);
  const preview = figuresOf(log, form.split);
  const previewed = isPreviewed && preview.ok ? preview.value : undefined;
  const paidNow = usePaidNow(previewed?.outcome.lines ?? []);
  const { paid } = paidNow;
  const settle = useAction(settleGame);
  const reopen = useAction(reopenGame);
  const isFilled = form.isTyped || Object.keys(paid).length > 0;
  const guard = useLeaveGuard(!isSettled && isFilled && open !== 'discard' && open !== 'move');

  const settlement = useSettlement(gameId);
  const outcome = settlement ?? previewed?.outcome;
  const figures = outcome ?? (isPreviewed && prize ? unsplit(prize, form.split) : undefined);
  const winnerIds = isSettled ? game.winnerIds : winnersIn(previewed?.results ?? []);
  const split =
    !isSettled && prize && prize.splits.length > 1 ? { prize, form, outcome } : undefined;
  const takesPayments = !isSettled && !isFriendly(game) && (!outcome || paidNow.payers.length > 0);
  const lines = game.playerIds.length + (split ? 1 : 0);
  const isCompact = lines > ROOMY_LINES[isFriendly(game) ? 'friendly' : 'forMoney'];
  const obstacle = form.isReadable
    ? describe(preview.ok ? null : preview.refusal)
    : t`Correct the marked amount.`;

  async function confirm() {
    if (obstacle) return setRefused(true);
    const settled = await settle.run({ gameId, settlementId, split: form.split, paidNow: paid });
    if (settled?.ok) body.current?.scrollTo({ y: 0, animated: false });
  }

  async function backToGame() {
    if (!(await reopen.run({ gameId }))?.ok) return;
    guard.allowLeaving();
    navigation.popTo('Scoreboard', { gameId });
  }

  return (
    <Screen
      title={isSettled ? t`Settled` : t`Settlement`}
      subtitle={factLine(gameTitle(game), roundsText(log.rounds.length))}
      scrollRef={body}
      actions={
        isSettled ? (
          <ShareResult past={log} settlement={settlement} />
        ) : (
          <SettlementMenu
            onReopen={backToGame}
            onRelabel={() => navigation.navigate('GameLabel', { gameId })}
            onOpen={setOpen}
          />
        )
      }
      footer={
        isSettled ? (
          <Rematch log={log} />
        ) : (
          <>
            <Notice
              kind={obstacle && !wasRefused ? 'info' : 'error'}
              message={obstacle ?? describe(settle.failure ?? reopen.failure)}
            />
            <Button
              label={t`Confirm settlement`}
              busy={settle.busy}
              testID="confirm-settlement"
              onPress={confirm}
            />
          </>
        )
      }
    >
      <Stack gap={isCompact ? 'sm' : 'md'}>
        {figures && (
          <>
            <PotPanel game={{ ...game, winnerIds }} figures={figures} isCompact={isCompact} />
            {!isSettled && <DraftNotice log={log} onLeave={guard.allowLeaving} />}
            {split && <SplitMethod {...split} />}
            <SettlementList
              log={log}
              outcome={outcome}
              winnerIds={winnerIds}
              isCompact={isCompact}
              form={split?.form}
              paidNow={takesPayments ? paidNow : undefined}
            />
          </>
        )}
        {split && <SplitNotes {...split} />}
        {takesPayments && (
          <Text variant="caption" tone="muted">
            {t`Whoever is not ticked goes in the ledger, to be paid later.`}
          </Text>
        )}
      </Stack>
      {isSettled && <ResultLinks past={log} settlement={settlement} nightTitle={t`Tonight`} />}
      {open === 'stake' && <RulesSheet log={log} onClose={() => setOpen(null)} />}
      {open === 'move' && <MoveGameSheet log={log} onClose={() => setOpen(null)} />}
      {open === 'discard' && <DiscardGameDialog log={log} onClose={() => setOpen(null)} />}
      {guard.dialog}
    </Screen>
  );
}
