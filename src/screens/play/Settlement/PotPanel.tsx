import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native-unistyles';

import type { Outcome } from '../../../domain/game/pay/payout';
import { isFriendly } from '../../../domain/game/rules';
import { paise } from '../../../domain/money/paise';
import type { Game } from '../../../domain/records/game';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { winnersTitle } from '../../../text/headline';
import { factLine } from '../../../text/lists';
import { roundedToText, settlementMethodName } from '../../../text/settlement';
import { FeltPanel } from '../../../ui/FeltPanel';
import { Figures } from '../../../ui/Figures';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** A longer title is set smaller, so that choosing another winner moves nothing under it. */
const TITLE_LETTERS = 26;

interface Props {
  /** Until it is settled, with the winners that it would have. */
  game: Game;
  figures: Pick<Outcome, 'method' | 'pot' | 'welfareAmount'>;
  /** Leaves room for six players and Confirm on a small phone. */
  isCompact?: boolean;
}

/** Who won, by which method, and what became of the pot. */
export function PotPanel({ game, figures, isCompact }: Props) {
  const money = useMoney();
  const nameOf = useNameOf();
  const { method, pot, welfareAmount } = figures;
  const isForMoney = !isFriendly(game);
  const title = game.winnerIds.length > 0 ? winnersTitle(game, nameOf) : t`Who won?`;
  const isLong = title.length > TITLE_LETTERS;
  return (
    <FeltPanel style={isCompact && styles.compact}>
      <Stack gap="none">
        <Text
          variant={isCompact || isLong ? 'heading' : 'title'}
          tone="brass"
          style={isCompact && isLong && styles.longTitle}
          testID="winners"
        >
          {title}
        </Text>
        <Text variant="caption" tone="muted" testID="settlement-method">
          {isForMoney
            ? factLine(settlementMethodName(method), roundedToText(game.rules, money.currency))
            : t`A friendly game: no money moves`}
        </Text>
      </Stack>
      {isForMoney && (
        <Figures
          figures={[
            [t`Pot`, money.format(pot), 'pot'],
            [t`Welfare`, money.format(welfareAmount), 'welfare-amount'],
            [t`Payout`, money.format(paise(pot - welfareAmount)), 'payout'],
          ]}
        />
      )}
    </FeltPanel>
  );
}

const styles = StyleSheet.create((theme) => ({
  compact: { gap: theme.space.xs, paddingVertical: 10 },
  longTitle: { fontSize: 16 },
}));
