import { plural, t } from '@lingui/core/macro';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useNameOf } from '../../state/queries/players';
import { useMoney } from '../../state/queries/settings';
import { useVoice } from '../../state/queries/voice';
import { useWhenFresh } from '../../state/queries/useWhenFresh';
import { listOf } from '../../text/lists';
import {
  balanceChangesText,
  causesOf,
  type BalanceChanges,
} from '../../text/reports/balanceChanges';
import type { Voice } from '../../text/voice';
import { Button, ROOM_FOR_A_WORD } from '../../ui/Button';
import { FigureTable, type FigureLine } from '../../ui/FigureTable';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { balanceTone } from '../../ui/tone';
import { useShare } from './useShare';

function Balances({ balances, fund, overspent, archivedIds = [] }: BalanceChanges) {
  const nameOf = useNameOf();
  const money = useMoney();
  const count = archivedIds.length;
  const names = listOf(archivedIds.map(nameOf));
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
      {!!overspent && (
        <Notice
          kind="caution"
          testID="fund-overspent"
          message={t`This leaves the fund overspent by ${{ amount: money.format(overspent) }}.`}
        />
      )}
      {count > 0 && (
        <Notice
          kind="caution"
          testID="archived-with-balance"
          message={plural(count, {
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
  preview: BalanceChanges | undefined;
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
  const ownVoice = useVoice();
  const causes = preview ? causesOf(preview, ownVoice) : [];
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
          <Inline wrap>
            <IconButton
              icon={Share2}
              label={t`Share with the group`}
              disabled={!preview}
              testID="share-preview"
              onPress={shareChanges}
            />
            <Button variant="secondary" label={t`Cancel`} testID="cancel" onPress={props.onClose} />
            <Button
              fill
              variant={props.destructive ? 'danger' : 'primary'}
              label={props.confirmLabel}
              busy={props.busy}
              disabled={!preview}
              testID="confirm"
              style={ROOM_FOR_A_WORD}
              onPress={props.onConfirm}
            />
          </Inline>
        </>
      }
    >
      {preview && (
        <Stack gap="sm">
          <Balances {...preview} />
          {causes.length > 0 && (
            <Text variant="caption" tone="muted" testID="causes">
              {causes.join('\n')}
            </Text>
          )}
        </Stack>
      )}
      {children}
    </Sheet>
  );
}
