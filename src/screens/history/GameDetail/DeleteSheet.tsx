import { msg, plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { deleteGame } from '../../../actions/deleteGame';
import type { AnyGame } from '../../../domain/records/game';
import { useBlockers } from '../../../state/queries/history';
import { useNameOf } from '../../../state/queries/players';
import { usePreview } from '../../../state/queries/preview';
import { useMoney } from '../../../state/queries/settings';
import { useAction } from '../../../state/useAction';
import { gameAndDay } from '../../../text/headline';
import { paymentMethodName } from '../../../text/ledger';
import { factLine } from '../../../text/lists';
import { paymentText } from '../../../text/party';
import { dayText } from '../../../text/whenText';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { useAppNavigation } from '../../routes';
import { BalancePreview } from '../../shared/BalancePreview';
import { useRefusalText } from '../../shared/useRefusalText';

function Payments({ payments }: { payments: NonNullable<ReturnType<typeof useBlockers>> }) {
  const nameOf = useNameOf();
  const money = useMoney();
  return (
    <Paper>
      {payments.map((payment) => {
        const others = payment.games - 1;
        const also = plural(others, {
          one: `also for ${others} other game`,
          other: `also for ${others} other games`,
        });
        return (
          <Row
            key={payment.id}
            title={paymentText(payment, money.format(payment.amount), nameOf)}
            subtitle={factLine(
              dayText(payment.day),
              paymentMethodName(payment.method),
              others > 0 && also,
            )}
            testID="blocker"
          />
        );
      })}
    </Paper>
  );
}

interface Props {
  game: AnyGame;
  onVoid: () => void;
  onClose: () => void;
}

export function DeleteSheet({ game, onVoid, onClose }: Props) {
  const navigation = useAppNavigation();
  const describe = useRefusalText();
  const [withPayments, setWithPayments] = useState(false);
  const input = { gameId: game.id, withPayments };
  const payments = useBlockers(game.id);
  const preview = usePreview(deleteGame, input);
  const remove = useAction(deleteGame);
  if (!payments || !preview) return null;

  const count = payments.length;
  if (!preview.ok) {
    return (
      <Sheet
        title={t`It cannot be deleted yet`}
        onClose={onClose}
        footer={
          <>
            {!game.voided && (
              <Button
                label={t`Void it, and keep what was paid`}
                testID="void-instead"
                onPress={onVoid}
              />
            )}
            <Button
              variant="danger"
              label={plural(count, {
                one: 'This payment never happened',
                other: 'These payments never happened',
              })}
              testID="delete-with-payments"
              onPress={() => setWithPayments(true)}
            />
          </>
        }
      >
        <Notice message={describe(preview.refusal)} />
        <Payments payments={payments} />
      </Sheet>
    );
  }

  return (
    <BalancePreview
      destructive
      title={
        count > 0
          ? plural(count, {
              one: 'Delete it and # payment?',
              other: 'Delete it and # payments?',
            })
          : t`Delete this game?`
      }
      subtitle={t`This cannot be undone`}
      preview={preview.value}
      heading={({ i18n }) => i18n._(msg`Deleting ${{ game: gameAndDay(game, i18n) }}`)}
      confirmLabel={t`Delete game`}
      busy={remove.busy}
      error={describe(remove.failure)}
      onConfirm={async () => (await remove.run(input))?.ok && navigation.goBack()}
      onClose={onClose}
    >
      {count > 0 && <Payments payments={payments} />}
    </BalancePreview>
  );
}
