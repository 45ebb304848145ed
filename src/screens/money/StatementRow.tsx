import { msg } from '@lingui/core/macro';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Eraser from 'lucide-react-native/icons/eraser';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';

import { lineText, paymentMethodName } from '../../text/ledger';
import { factLine } from '../../text/lists';
import { balanceText } from '../../text/money';
import { type StatementLine } from '../../domain/ledger/statement';
import { magnitude, negate } from '../../domain/money/paise';
import { useNameOf } from '../../state/queries/players';
import { useMoney, type Money } from '../../state/queries/settings';
import { GameTypeCard } from '../../ui/GameTypeCard';
import { Row } from '../../ui/Row';
import { balanceTone } from '../../ui/tone';
import { useAppNavigation } from '../routes';
import { EntryMark } from './EntryMark';
import { SourceSheet } from './SourceSheet';
import { dayText } from '../../text/whenText';

/** Opens a game's line in Game Detail, and any other in `sheet`, which the screen renders. */
export function useLineOpener() {
  const navigation = useAppNavigation();
  const [shownId, show] = useState<string | null>(null);
  return {
    open({ kind, sourceId, gameId }: Pick<StatementLine, 'kind' | 'sourceId' | 'gameId'>) {
      if (gameId && kind !== 'payment') navigation.navigate('GameDetail', { gameId });
      else show(sourceId);
    },
    sheet: shownId && <SourceSheet id={shownId} onClose={() => show(null)} />,
  };
}

function markOf({ event, gameType, amount }: StatementLine) {
  if (event === 'game' && gameType) return <GameTypeCard type={gameType} size={30} />;
  if (event === 'payment') return <EntryMark icon={amount < 0 ? ArrowDownLeft : ArrowUpRight} />;
  return <EntryMark icon={event === 'opening' ? NotebookPen : Eraser} />;
}

/** Only a game's net is signed. The words beside any other amount say which way it went. */
function figureOf({ event, amount }: StatementLine, money: Money) {
  const valueTone = balanceTone(amount);
  if (event === 'game') return { value: money.net(negate(amount)), valueTone };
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
  line: StatementLine;
  /** In a list of everyone's entries, the name takes the place of the running balance. */
  named?: boolean;
  onPress: (line: StatementLine) => void;
}

export function StatementRow({ line, named, onPress }: Props) {
  const nameOf = useNameOf();
  const money = useMoney();
  const what = lineText(line, nameOf);
  const details = factLine(
    named && what,
    line.method && paymentMethodName(line.method),
    dayText(line.day),
    line.note,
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
}
