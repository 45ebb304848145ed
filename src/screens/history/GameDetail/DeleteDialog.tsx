import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { deleteGame } from '../../../actions/deleteGame';
import type { Day } from '../../../domain/days';
import type { GameLog } from '../../../domain/game/log';
import { paymentText } from '../../../text/party';
import { paymentMethodName } from '../../../text/ledger';
import { factLine } from '../../../text/lists';
import type { Settlement } from '../../../domain/records/game';
import { useBlockers } from '../../../state/queries/history';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { useAppNavigation } from '../../routes';
import { useRefusalText } from '../../shared/useRefusalText';
import { RemoveDialog, type Removal } from '../../money/RemoveDialog';
import { dayText } from '../../../text/whenText';

interface Props {
  log: GameLog;
  settlement: Settlement | undefined;
  onClose: () => void;
}

type Blockers = NonNullable<ReturnType<typeof useBlockers>>;

function detailOf(kind: string, day: Day, games: number): string {
  const others = games - 1;
  const also = plural(others, {
    one: `also for ${others} other game`,
    other: `also for ${others} other games`,
  });
  return factLine(dayText(day), kind, others > 0 && also);
}

const removeText = (record: string) => t`Remove ${record}`;

/** What counts against the game, each with its own Remove. */
function BlockerSheet({ blockers, onClose }: { blockers: Blockers; onClose: () => void }) {
  const [removal, setRemoval] = useState<Removal | null>(null);
  const nameOf = useNameOf();
  const money = useMoney();
  const describe = useRefusalText();
  const items = blockers.map(({ id, fromId, toId, amount, method, day, games }) => ({
    kind: 'payment' as const,
    id,
    words: paymentText({ fromId, toId }, money.format(amount), nameOf),
    detail: detailOf(paymentMethodName(method), day, games),
  }));

  if (removal) return <RemoveDialog removal={removal} onClose={() => setRemoval(null)} />;
  return (
    <Sheet title={t`It cannot be deleted yet`} onClose={onClose}>
      <Notice message={describe({ code: 'gameHasPayments', paymentIds: [] })} />
      <Paper>
        {items.map(({ detail, ...item }) => (
          <Row
            key={item.id}
            title={item.words}
            subtitle={detail}
            action={
              <Button
                small
                variant="quiet"
                label={t`Remove`}
                spokenLabel={removeText(item.words)}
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

export function DeleteDialog({ log, settlement, onClose }: Props) {
  const gameId = log.game.id;
  const navigation = useAppNavigation();
  const blockers = useBlockers(gameId);
  const remove = useAction(deleteGame);
  const money = useMoney();
  const describe = useRefusalText();
  if (!blockers) return null;
  if (blockers.length > 0) {
    return <BlockerSheet blockers={blockers} onClose={onClose} />;
  }

  async function confirm() {
    if ((await remove.run({ gameId }))?.ok) navigation.goBack();
  }

  const amount = settlement?.welfareAmount && money.format(settlement.welfareAmount);
  const consequences = [
    settlement?.pot ? t`What it won and lost leaves the ledger.` : t`No balance changes.`,
    amount && t`${amount} leaves the welfare fund.`,
    t`This cannot be undone.`,
  ];
  return (
    <ConfirmDialog
      destructive
      title={t`Delete this game?`}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel={t`Delete game`}
      busy={remove.busy}
      error={describe(remove.failure)}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
