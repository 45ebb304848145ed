import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import type { WelfareLine } from '../../domain/ledger/statement';
import { useMoney } from '../../state/queries/settings';
import { welfareKindName, welfareLineText } from '../../text/ledger';
import { factLine } from '../../text/lists';
import { dayText } from '../../text/whenText';
import { GameTypeCard } from '../../ui/GameTypeCard';
import { Row } from '../../ui/Row';
import { netTone } from '../../ui/tone';
import { EntryMark } from './EntryMark';
import { ENTRY_ICONS } from './StatementRow';

const ICONS = { ...ENTRY_ICONS, deposit: ArrowDownLeft, withdrawal: ArrowUpRight };

interface Props {
  line: WelfareLine;
  onPress: (line: WelfareLine) => void;
}

export function FundRow({ line, onPress }: Props) {
  const { kind, gameType, amount } = line;
  const money = useMoney();
  return (
    <Row
      leading={
        kind === 'collection' ? (
          <GameTypeCard type={gameType} size={30} />
        ) : (
          <EntryMark icon={ICONS[kind]} />
        )
      }
      title={welfareLineText(line)}
      subtitle={factLine(welfareKindName(kind), dayText(line.day))}
      value={money.net(amount)}
      valueTone={netTone(amount)}
      testID={`welfare-${kind}`}
      onPress={() => onPress(line)}
    />
  );
}
