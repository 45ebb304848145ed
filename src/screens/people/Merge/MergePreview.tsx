import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import type { Account } from '../../../domain/ledger/account';
import { ZERO, type Paise } from '../../../domain/money/paise';
import type { Player } from '../../../domain/records/people';
import { useBackupJob } from '../../../state/backup/jobs';
import { useMergePlayers } from '../../../state/backup/merge';
import { useMergeCheck } from '../../../state/queries/merge';
import { gamesText } from '../../../text/counts';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Paper } from '../../../ui/Paper';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { BalancePreview } from '../../shared/BalancePreview';
import { useRefusalText } from '../../shared/useRefusalText';

interface Props {
  pair: [Player, Player];
  accounts: ReadonlyMap<string, Account>;
  onMerged: (keptId: string) => void;
  onClose: () => void;
}

export function MergePreview({ pair, accounts, onMerged, onClose }: Props) {
  const [one, other] = pair;
  const gamesOf = ({ id }: Player) => accounts.get(id)?.settledGames ?? 0;
  const claimOf = (player: Player) => (player.archived ? -1 : gamesOf(player));
  const [keepId, setKeepId] = useState(claimOf(other) > claimOf(one) ? other.id : one.id);
  const [kept, merged] = keepId === one.id ? [one, other] : [other, one];
  const [keptName, mergedName] = [kept.name, merged.name];
  const merge = { keepId, mergedId: merged.id };
  const check = useMergeCheck(merge);
  const refusal = check?.ok === false ? check.refusal : undefined;
  const { run, busy, failure } = useMergePlayers();
  const { isBusy } = useBackupJob();
  const describe = useRefusalText();

  async function confirm() {
    if (!(await run(merge))?.ok) return;
    onMerged(keepId);
    showToast(t`${mergedName} was merged into ${keptName}`);
  }

  const move = ({ id }: Player, after: Paise) => ({
    playerId: id,
    before: accounts.get(id)?.balance ?? ZERO,
    after,
  });

  // The app's root shows the progress.
  if (isBusy) return null;
  return (
    <BalancePreview
      title={t`Merge players`}
      subtitle={refusal ? undefined : t`${mergedName} becomes ${keptName}`}
      preview={
        check?.ok
          ? {
              balances: [move(kept, check.value.balance), move(merged, ZERO)],
              fund: { before: ZERO, after: ZERO },
            }
          : undefined
      }
      heading={({ i18n }) => i18n._(msg`${mergedName} becomes ${keptName}`)}
      confirmLabel={t`Merge`}
      destructive
      busy={busy}
      error={describe(refusal ?? failure)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {!refusal && (
        <>
          <Paper role="radiogroup" aria-label={t`The player to keep`}>
            {pair.map((player, place) => (
              <RadioRow
                key={player.id}
                title={t`Keep ${{ name: player.name }}`}
                subtitle={player.archived ? t`Archived` : gamesText(gamesOf(player))}
                disabled={player.archived}
                checked={player === kept}
                testID={`keep-${place}`}
                onChange={() => setKeepId(player.id)}
              />
            ))}
          </Paper>
          <Text variant="caption" tone="muted">
            {t`${keptName} takes over every game and entry, and ${mergedName} is archived. Payments and write-offs between the two go. A safety copy is made first.`}
          </Text>
        </>
      )}
    </BalancePreview>
  );
}
