import { msg, t } from '@lingui/core/macro';
import { atom, useAtom } from 'jotai';
import { useState } from 'react';

import { saveCorrection } from '../../../actions/correctGame';
import { differ } from '../../../domain/correction/alterations';
import { seatsMoved, splitToKeep } from '../../../domain/correction/copy';
import type { GameRecords } from '../../../domain/correction/gameRecords';
import type { GameLog } from '../../../domain/game/log';
import type { Split } from '../../../domain/game/pay/prize';
import { outcomeOf, prizeOf } from '../../../domain/settlement/outcome';
import { useGameLog } from '../../../state/queries/game';
import { useGameRecords } from '../../../state/queries/gameRecords';
import { useNameOf } from '../../../state/queries/players';
import { usePreview } from '../../../state/queries/preview';
import { useMoney } from '../../../state/queries/settings';
import { useAction } from '../../../state/useAction';
import { gameAndDay } from '../../../text/headline';
import { paymentText } from '../../../text/party';
import { CheckRow } from '../../../ui/ChoiceRow';
import { Paper } from '../../../ui/Paper';
import { showToast } from '../../../ui/toast';
import { useAppNavigation } from '../../routes';
import { BalancePreview } from '../../shared/BalancePreview';
import { useRefusalText } from '../../shared/useRefusalText';
import { DraftNotice } from '../DraftNotice';
import { SplitChoice } from '../Settlement/SplitChoice';
import { useSplitForm } from '../Settlement/useSplitForm';

interface Props {
  /** The copy. */
  log: GameLog;
  onClose: () => void;
}

interface Answers {
  /** Only one that was chosen, so that any other goes on following the scores. */
  split?: Split;
  paymentsStayWith: string[];
}

/** By copy, what its sheet held when it was last cancelled. */
const answersAtom = atom<Record<string, Answers>>({});

export function SaveSheet(props: Props) {
  const settledId = props.log.game.correctsId ?? '';
  const settled = useGameLog(settledId);
  const gameRecords = useGameRecords(settledId);
  return settled && gameRecords ? (
    <Saving {...props} settled={settled} gameRecords={gameRecords} />
  ) : null;
}

function Saving({
  log,
  settled,
  gameRecords,
  onClose,
}: Props & { settled: GameLog; gameRecords: GameRecords }) {
  const navigation = useAppNavigation();
  const nameOf = useNameOf();
  const money = useMoney();
  const describe = useRefusalText();
  const prize = prizeOf(log);
  const [answers, setAnswers] = useAtom(answersAtom);
  const given = answers[log.game.id];
  const form = useSplitForm(
    prize,
    given?.split ?? splitToKeep(settled, gameRecords.settlement, log),
  );
  const [offered] = useState(form.split);
  const [paymentsStayWith, setStayWith] = useState(given?.paymentsStayWith ?? []);
  const input = { copyId: log.game.id, split: form.split, paymentsStayWith };
  const preview = usePreview(saveCorrection, form.isReadable ? input : null);
  const save = useAction(saveCorrection);
  const outcome = outcomeOf(log, form.split);
  const paidSeats = seatsMoved(settled.game, log.game).flatMap((move) =>
    gameRecords.payments
      .filter(({ record }) => (record.fromId ?? record.toId) === move.fromId)
      .map(({ record }) => ({ ...move, payment: record })),
  );

  function cancel() {
    const split = differ(form.split, offered) ? form.split : given?.split;
    setAnswers({ ...answers, [log.game.id]: { split, paymentsStayWith } });
    onClose();
  }

  async function confirm() {
    const cameFrom = navigation.getState().routes.at(-2)?.name;
    if (!(await save.run(input))?.ok) return;
    navigation.popTo(cameFrom === 'Settlement' ? cameFrom : 'GameDetail', {
      gameId: settled.game.id,
    });
    showToast(preview?.ok && preview.value.correction ? t`Game corrected` : t`Nothing was changed`);
  }

  return (
    <BalancePreview
      title={t`Save this correction?`}
      subtitle={t`Every payment stands`}
      preview={preview?.ok ? preview.value : undefined}
      heading={({ i18n }) => i18n._(msg`Correction to ${{ game: gameAndDay(settled.game, i18n) }}`)}
      confirmLabel={t`Save`}
      busy={save.busy}
      error={
        form.isReadable
          ? describe(preview?.ok === false ? preview.refusal : save.failure)
          : t`Correct the marked amount.`
      }
      onConfirm={confirm}
      onClose={cancel}
    >
      {paidSeats.length > 0 && (
        <Paper>
          {paidSeats.map(({ fromId, toId, payment }, place) => (
            <CheckRow
              key={payment.id}
              title={t`Move the payment to ${{ name: nameOf(toId) }}`}
              subtitle={t`Recorded as ${{ payment: paymentText(payment, money.format(payment.amount), nameOf) }}`}
              testID={`follows-${place}`}
              checked={!paymentsStayWith.includes(fromId)}
              onChange={(follows) =>
                setStayWith((ids) =>
                  follows ? ids.filter((id) => id !== fromId) : [...ids, fromId],
                )
              }
            />
          ))}
        </Paper>
      )}
      {prize && prize.splits.length > 1 && (
        <SplitChoice prize={prize} form={form} outcome={outcome.ok ? outcome.value : undefined} />
      )}
      <DraftNotice log={log} onLeave={cancel} />
    </BalancePreview>
  );
}
