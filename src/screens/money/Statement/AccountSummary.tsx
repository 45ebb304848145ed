import { t } from '@lingui/core/macro';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ComponentProps } from 'react';

import type { FundFigures, PlayerFigures } from '../../../domain/statement/figures';
import { useNameOf } from '../../../state/queries/players';
import { wordFund, wordPlayer, workingOf, type Figure } from '../../../text/statement/figures';
import { FigureRow } from '../../../ui/FigureRow';
import { PlayerChip } from '../../../ui/PlayerChip';
import { netTone } from '../../../ui/tone';
import { EntryMark } from '../EntryMark';
import { useWording } from './useWording';

const MARK = 30;

/** A closing figure, over those that led to it. */
function Summary({ figures, ...row }: { figures: Figure[] } & ComponentProps<typeof FigureRow>) {
  const working = workingOf(figures).map(({ label, text }) => `${label} ${text}`);
  return (
    <FigureRow
      {...row}
      figure={figures.at(-1)?.text}
      details={working.length > 0 ? working : [t`No change`]}
    />
  );
}

export function PlayerSummary({ player, onPress }: { player: PlayerFigures; onPress: () => void }) {
  const name = useNameOf()(player.playerId);
  return (
    <Summary
      leading={<PlayerChip player={{ id: player.playerId, name }} size={MARK} />}
      title={name}
      figures={wordPlayer(player, useWording())}
      figureTone={netTone(player.closing)}
      testID="statement-player"
      onPress={onPress}
    />
  );
}

export function FundSummary({ fund, onPress }: { fund: FundFigures; onPress: () => void }) {
  return (
    <Summary
      leading={<EntryMark icon={HandHeart} size={MARK} />}
      title={t`Welfare fund`}
      figures={wordFund(fund, useWording())}
      testID="statement-fund"
      onPress={onPress}
    />
  );
}
