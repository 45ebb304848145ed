import { t } from '@lingui/core/macro';
import Equal from 'lucide-react-native/icons/equal';

import { magnitude, type Paise } from '../../../domain/money/paise';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { ROOM_FOR_A_WORD } from '../../../ui/Button';
import { Chip } from '../../../ui/Choice';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { lineOf, type readLines, type TypedNet } from './resultForm';

/** The footer is pinned above the keyboard, and must leave room for the field being typed in. */
const FOOTER_SCALE = 1.4;

/** Above zero, more was lost than won. */
export function LeftToAccountFor({ left }: { left: Paise }) {
  const amount = useMoney().format(magnitude(left));
  const gap = left > 0 ? t`${amount} lost` : t`${amount} won`;
  return (
    <Stack fill gap="none" style={ROOM_FOR_A_WORD}>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={FOOTER_SCALE}>
        {t`Left to account for`}
      </Text>
      <Text
        variant="figure"
        tone={left === 0 ? 'text' : 'caution'}
        maxFontSizeMultiplier={FOOTER_SCALE}
        testID="result-left"
      >
        {left === 0 ? amount : gap}
      </Text>
    </Stack>
  );
}

interface Props extends ReturnType<typeof readLines> {
  toWelfare: boolean;
  onToWelfare: (toWelfare: boolean) => void;
  onFill: (line: TypedNet) => void;
}

/** One tap that accounts for the rest: it is the last blank player's, or else the fund's. */
export function RemainderOffer({ faults, left, toWelfare, onToWelfare, onFill }: Props) {
  const nameOf = useNameOf();
  const amount = useMoney().format(magnitude(left));
  const [fault, ...others] = faults;
  if (left > 0 && (toWelfare || !fault)) {
    return (
      <Chip
        role="checkbox"
        label={t`Give ${amount} to welfare`}
        selected={toWelfare}
        testID="result-to-welfare"
        onPress={() => onToWelfare(!toWelfare)}
      />
    );
  }
  if (left === 0 || fault?.refusal.code !== 'numberBlank' || others.length > 0) return null;
  const name = nameOf(fault.playerId);
  return (
    <Chip
      icon={Equal}
      label={left > 0 ? t`${name} won ${amount}` : t`${name} lost ${amount}`}
      testID="result-fill"
      onPress={() => onFill(lineOf({ playerId: fault.playerId, net: left }))}
    />
  );
}
