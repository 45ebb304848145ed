import { msg } from '@lingui/core/macro';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Eraser from 'lucide-react-native/icons/eraser';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { lineRemarks, lineText, paymentMethodName } from '../../text/ledger';
import { factLine } from '../../text/lists';
import { balanceText } from '../../text/money';
import type { EntryLine, StatementLine, WelfareLine } from '../../domain/ledger/statement';
import { magnitude, negate } from '../../domain/money/paise';
import { useNameOf } from '../../state/queries/players';
import { useMoney, type Money } from '../../state/queries/settings';
import { GameTypeCard } from '../../ui/GameTypeCard';
import { memo } from '../../ui/language';
import { Row } from '../../ui/Row';
import { balanceTone } from '../../ui/tone';
import { useAppNavigation } from '../routes';
import { EntryMark } from './EntryMark';
import { SourceSheet } from './Entry/SourceSheet';
import { dayText } from '../../text/whenText';

/** Opens a game's line in Game Detail, and any other in `sheet`, which the screen renders. */
export function useLineOpener() {
  const navigation = useAppNavigation();
  const [shownId, show] = useState<string | null>(null);
  return {
    open: useLatestCallback(({ kind, sourceId, gameId }: EntryLine | WelfareLine) => {
      if (gameId && (kind === 'settlement' || kind === 'collection'))
        navigation.navigate('GameDetail', { gameId });
      else show(sourceId);
    }),
    sheet: shownId && <SourceSheet id={shownId} onClose={() => show(null)} />,
  };
}

export const ENTRY_ICONS = {
  correction: PencilLine,
  expense: ReceiptText,
  opening: NotebookPen,
  writeOff: Eraser,
  bearing: Eraser,
  reversal: Undo2,
  bearingReversal: Undo2,
};

function markOf({ event, gameType, amount }: EntryLine) {
  if (event === 'game') return <GameTypeCard type={gameType} size={30} />;
  if (event === 'payment') return <EntryMark icon={amount < 0 ? ArrowDownLeft : ArrowUpRight} />;
  return <EntryMark icon={ENTRY_ICONS[event]} />;
}

/** Only a game's net, or a change to it, is signed. The words beside any other amount say its way. */
function figureOf({ event, amount }: EntryLine, money: Money) {
  const valueTone = balanceTone(amount);
  if (event === 'game' || event === 'correction')
    return { value: money.net(negate(amount)), valueTone };
  if (event === 'opening') return { value: money.balance(amount), valueTone };
  return { value: money.format(magnitude(amount)) };
}

const balanceAfter = ({ balance }: StatementLine, money: Money) =>
  balanceText(balance, money, (amount) => ({
    owes: msg`then owes ${amount}`,
    gets: msg`then gets ${amount}`,
    settled: msg`then settled`,
  }));

interface Props {
  /** In a list of everyone's entries, the name takes the place of the running balance. */
  line: EntryLine | StatementLine;
  onPress: (line: EntryLine) => void;
}

/** Each read gives new objects, so a line is compared by its fields. */
export const StatementRow = ({ line, onPress }: Props) => (
  <LineRow {...line} when={dayText(line.day)} onPress={onPress} />
);

type LineProps = Props['line'] & Pick<Props, 'onPress'> & { when: string };

const LineRow = memo(function LineRow({ when, onPress, ...line }: LineProps) {
  const named = !('balance' in line);
  const nameOf = useNameOf();
  const money = useMoney();
  const what = lineText(line, nameOf);
  const details = factLine(
    named && what,
    line.method && paymentMethodName(line.method),
    when,
    lineRemarks(line, money.currency),
  );
  return (
    <Row
      {...figureOf(line, money)}
      leading={markOf(line)}
      title={named ? nameOf(line.playerId) : what}
      subtitle={details}
      valueCaption={named ? undefined : balanceAfter(line, money)}
      testID={`entry-${line.kind}`}
      onPress={() => onPress(line)}
    />
  );
});
