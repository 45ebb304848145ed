import { useState } from 'react';

import { deleteGame } from '../../actions/deleteGame';
import type { GameLog } from '../../domain/game/log';
import { magnitude } from '../../domain/money/paise';
import { useBlockers } from '../../state/history';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { useAction, useFormId } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { CheckRow } from '../../ui/ChoiceRow';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useAppNavigation } from '../routes';
import { useRefusalText } from '../shared/refusalText';
import { RemoveDialog, type Removal } from '../shared/RemoveDialog';
import { dayText } from '../shared/whenText';

export function DeleteDialog({ log, onClose }: { log: GameLog; onClose: () => void }) {
  const gameId = log.game.id;
  const navigation = useAppNavigation();
  const blockers = useBlockers(gameId);
  const [keptId] = useFormId();
  const [keeps, setKeeps] = useState(false);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const remove = useAction(deleteGame);
  const nameOf = useNameOf();
  const money = useMoney();
  const describe = useRefusalText();
  if (!blockers) return null;

  const party = (id: string | null) => (id ? nameOf(id) : 'the cash box');
  const removals: Removal[] = [
    ...blockers.payments.map(({ id, fromId, toId, amount, date }) => ({
      kind: 'payment' as const,
      id,
      words: `${money.format(amount)} from ${party(fromId)} to ${party(toId)} (${dayText(date)})`,
    })),
    ...blockers.adjustments.map(({ id, playerId, amount, date }) => ({
      kind: 'adjustment' as const,
      id,
      words: `${money.format(magnitude(amount))} written off for ${nameOf(playerId)} (${dayText(date)})`,
    })),
  ];

  async function confirm() {
    if (!(await remove.run({ gameId, keepAsId: keeps ? keptId : undefined }))?.ok) return;
    if (keeps) navigation.replace('Scoreboard', { gameId: keptId });
    else navigation.goBack();
  }

  if (removal) return <RemoveDialog removal={removal} onClose={() => setRemoval(null)} />;
  if (removals.length > 0) {
    return (
      <Sheet title="It cannot be deleted yet" onClose={onClose}>
        <Notice
          message={describe({ code: 'gameHasPayments', paymentIds: [], adjustmentIds: [] })}
        />
        <Paper>
          {removals.map((item) => (
            <Row
              key={item.id}
              title={item.words}
              action={
                <Button
                  small
                  variant="quiet"
                  label="Remove"
                  spokenLabel={`Remove ${item.words}`}
                  testID="remove-blocker"
                  onPress={() => setRemoval(item)}
                />
              }
            />
          ))}
        </Paper>
      </Sheet>
    );
  }
  return (
    <ConfirmDialog
      destructive
      title="Delete this game?"
      message="Whatever it put in the ledger and the welfare fund is reversed."
      confirmLabel="Delete"
      error={describe(remove.failure)}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {log.rounds.length > 0 && (
        <Paper>
          <CheckRow
            title="Keep its rounds"
            subtitle="As a new game to correct and settle again"
            checked={keeps}
            onChange={setKeeps}
          />
        </Paper>
      )}
    </ConfirmDialog>
  );
}
