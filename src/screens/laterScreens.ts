// Runs now, while Home is being read. It would otherwise hold up the first list that is opened.
import '@shopify/flash-list';

import { AddRoundScreen } from './play/AddRound/AddRoundScreen';
import { BooksScreen } from './books/BooksScreen';
import { EditRoundScreen } from './play/AddRound/EditRoundScreen';
import { ExpenseScreen } from './money/Expense/ExpenseScreen';
import { GameDetailScreen } from './history/GameDetail/GameDetailScreen';
import { GameLabelScreen } from './play/GameLabelScreen';
import { GroupsScreen } from './people/Groups/GroupsScreen';
import { HelpScreen } from './settings/Help/HelpScreen';
import { HistoryScreen } from './history/History/HistoryScreen';
import { ImportScreen } from './import/ImportScreen';
import { LedgerScreen } from './money/Ledger/LedgerScreen';
import { NewGameScreen } from './play/NewGame/NewGameScreen';
import { NightScreen } from './history/Night/NightScreen';
import { OpeningBalancesScreen } from './money/OpeningBalances/OpeningBalancesScreen';
import { PaywallScreen } from './premium/PaywallScreen';
import { PlayerDetailScreen } from './people/PlayerDetail/PlayerDetailScreen';
import { PlayersScreen } from './people/Players/PlayersScreen';
import { RecordPaymentScreen } from './money/RecordPayment/RecordPaymentScreen';
import { notInSample } from './home/Sample/notInSample';
import { ResultScreen } from './history/Result/ResultScreen';
import { ScoreboardScreen } from './play/Scoreboard/ScoreboardScreen';
import { SettingsScreen } from './settings/Settings/SettingsScreen';
import { SettleUpScreen } from './money/SettleUp/SettleUpScreen';
import { SettlementScreen } from './play/Settlement/SettlementScreen';
import { StandingsScreen } from './play/Standings/StandingsScreen';
import { StatementScreen } from './money/Statement/StatementScreen';
import { StatsScreen } from './stats/StatsScreen';
import { WelfareScreen } from './money/Welfare/WelfareScreen';

export { openSample } from '../state/session/openSample';

/**
 * Every screen but Home, fetched as one file once Home is up. A file for each would be worse: Metro
 * moves whatever two files share into the bundle that Home waits for. That goes for the chart and the QR code too,
 * which share their drawing and animation libraries with the lists. Nothing runs until it is used.
 */
export const LATER_SCREENS = {
  NewGame: NewGameScreen,
  Scoreboard: ScoreboardScreen,
  Standings: StandingsScreen,
  AddRound: AddRoundScreen,
  EditRound: EditRoundScreen,
  GameLabel: GameLabelScreen,
  Settlement: SettlementScreen,
  Night: NightScreen,
  Players: PlayersScreen,
  PlayerDetail: PlayerDetailScreen,
  Groups: GroupsScreen,
  Ledger: LedgerScreen,
  RecordPayment: RecordPaymentScreen,
  Expense: ExpenseScreen,
  SettleUp: SettleUpScreen,
  OpeningBalances: OpeningBalancesScreen,
  Welfare: WelfareScreen,
  Statement: StatementScreen,
  History: HistoryScreen,
  GameDetail: GameDetailScreen,
  Result: ResultScreen,
  Stats: StatsScreen,
  Paywall: PaywallScreen,
  Import: notInSample(ImportScreen),
  Settings: notInSample(SettingsScreen),
  Help: HelpScreen,
  Books: notInSample(BooksScreen),
};
