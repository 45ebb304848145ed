import { t } from '@lingui/core/macro';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import ImageIcon from 'lucide-react-native/icons/image';
import Swords from 'lucide-react-native/icons/swords';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Standing } from '../../domain/premium/grace';
import { FeltPanel } from '../../ui/FeltPanel';
import { Icon } from '../../ui/Icon';
import { Rule } from '../../ui/Paper';
import { Inline, Stack } from '../../ui/Stack';
import { SUIT_PATHS } from '../../ui/suits';
import { Text } from '../../ui/Text';
import { themes } from '../../ui/theme';
import { useCramped } from '../../ui/useCramped';
import { standingText } from './words';

const perks = () => [
  { icon: ChartSpline, words: t`Trend charts of everyone’s winnings` },
  { icon: Swords, words: t`Head to head for any two players` },
  { icon: Flame, words: t`Streaks, drop rate and re-entries` },
  { icon: ImageIcon, words: t`Results as pictures to share` },
  { icon: FileText, words: t`Statements in PDF and Excel` },
  { icon: EyeOff, words: t`No ads` },
];

const { card, brass, felt, onBrass, redSuit, blackSuit } = themes.light.colors;
const CARD = { x: 27, y: 5, width: 40, height: 56, rx: 6, stroke: felt, strokeWidth: 1.5 };
const CROWN = 'M35 41l-2-16 8 6 6-11 6 11 8-6-2 16zm0 2.5h24v3H35z';

/** A hand of three, with a crown on the top card. */
function Hand() {
  return (
    <View aria-hidden>
      <Svg width={94} height={68} viewBox="0 0 94 68">
        <G transform="rotate(-22 47 78)">
          <Rect {...CARD} fill={card} />
          <Path d={SUIT_PATHS.spade} fill={blackSuit} transform="translate(31 10) scale(0.5)" />
        </G>
        <G transform="rotate(22 47 78)">
          <Rect {...CARD} fill={card} />
          <Path d={SUIT_PATHS.heart} fill={redSuit} transform="translate(51 10) scale(0.5)" />
        </G>
        <Rect {...CARD} fill={brass} />
        <Path d={CROWN} fill={onBrass} />
      </Svg>
    </View>
  );
}

/** What premium adds, and whether the scorekeeper has it. */
export function Pitch({ standing }: { standing: Standing }) {
  const isFree = standing.kind === 'free';
  return (
    <FeltPanel>
      <Inline>
        <Stack fill gap="none">
          <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.5}>
            {isFree ? t`See who really rules the table` : t`You have Premium`}
          </Text>
          {!isFree && (
            <Text variant="label" tone="brass" testID="premium-until">
              {standingText(standing)}
            </Text>
          )}
        </Stack>
        {!useCramped() && <Hand />}
      </Inline>
      <Rule />
      <Stack role="list" gap="sm">
        {perks().map(({ icon, words }) => (
          <Inline key={words} role="listitem" gap="md">
            <Icon icon={icon} tone="brass" size={18} />
            <Stack fill>
              <Text>{words}</Text>
            </Stack>
          </Inline>
        ))}
      </Stack>
    </FeltPanel>
  );
}
