import { plural, t } from '@lingui/core/macro';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { magnitude } from '../../domain/money/paise';
import { useNameOf, usePlayers } from '../../state/queries/players';
import { useMoney } from '../../state/queries/settings';
import { useWhenFresh } from '../../state/queries/useWhenFresh';
import { listOf } from '../../text/lists';
import { balanceChangesText, type Preview } from '../../text/reports/balanceChanges';
import type { Voice } from '../../text/voice';
import { Button } from '../../ui/Button';
import { FigureTable, type FigureLine } from '../../ui/FigureTable';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Inline, Stack } from '../../ui/Stack';
import { balanceTone } from '../../ui/tone';
import { useShare } from './useShare';

function BalanceChanges({ balances, fund }: Preview) {
  const nameOf = useNameOf();
  const money = useMoney();
  const archived = usePlayers().filter(
    (player) =>
      player.archived &&
      balances.some(({ playerId, after }) => playerId === player.id && after !== 0),
  );
  const names = listOf(archived.map(({ name }) => name));
  const lines = balances.map(({ playerId, before, after }, place): FigureLine => ({
    key: playerId,
    title: nameOf(playerId),
    cells: [
      { text: money.balance(before), tone: 'muted', testID: `before-${place}` },
      {
        text: money.balance(after),
        tone: before === after ? 'muted' : balanceTone(after),
        testID: `after-${place}`,
      },
    ],
  }));
  if (fund.before !== 0 || fund.after !== 0) {
    const tone = fund.before === fund.after ? 'muted' : 'text';
    lines.push({
      key: 'fund',
      title: t`Welfare fund`,
      cells: [
        { text: money.format(fund.before), tone: 'muted', testID: 'fund-before' },
        { text: money.format(fund.after), tone, testID: 'fund-after' },
      ],
    });
  }
  if ([...balances, fund].every(({ before, after }) => before === after)) {
    return <Notice kind="info" testID="no-balance-changes" message={t`No balance changes.`} />;
  }
  return (
    <Stack gap="sm">
      <FigureTable
        label={t`Balances before and after`}
        headings={[t`Balance`, t`Before`, t`After`]}
        lines={lines}
      />
      {fund.after < 0 && (
        <Notice
          kind="caution"
          testID="fund-overspent"
          message={t`This leaves the fund overspent by ${{ amount: money.format(magnitude(fund.after)) }}.`}
        />
      )}
      {archived.length > 0 && (
        <Notice
          kind="caution"
          testID="archived-with-balance"
          message={plural(archived.length, {
            one: `${names} is archived, and is left with a balance.`,
            other: `${names} are archived, and are left with balances.`,
          })}
        />
      )}
    </Stack>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  /** Undefined while it is read or the change is refused, and then nothing can be confirmed. */
  preview: Preview | undefined;
  /** The first line of the shared message. */
  heading: (voice: Voice) => string;
  confirmLabel: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Choices and notes, under the figures. Their state must be kept outside the sheet. */
  children?: ReactNode;
}

/** Asks before the past is changed, with each balance and the fund before and after. */
export function BalancePreview({ preview, heading, children, ...props }: Props) {
  const share = useShare();
  const [isSharing, setSharing] = useState(false);
  const shareChanges = useWhenFresh(async () => {
    if (!preview) return;
    setSharing(true);
    await share.text((voice) => balanceChangesText(heading(voice), preview, voice));
    setSharing(false);
  });
  return (
    <Sheet
      // iOS would draw it over its own share sheet.
      visible={!(isSharing && Platform.OS === 'ios')}
      title={props.title}
      subtitle={props.subtitle}
      testID="balance-preview"
      onClose={props.onClose}
      footer={
        <>
          <Notice message={props.error} />
          <Inline>
            <Button
              variant="secondary"
              label={t`Share`}
              icon={Share2}
              disabled={!preview}
              testID="share-preview"
              onPress={shareChanges}
            />
            <Button
              fill
              variant={props.destructive ? 'danger' : 'primary'}
              label={props.confirmLabel}
              busy={props.busy}
              disabled={!preview}
              testID="confirm"
              onPress={props.onConfirm}
            />
          </Inline>
        </>
      }
    >
      {preview && <BalanceChanges {...preview} />}
      {children}
    </Sheet>
  );
}
