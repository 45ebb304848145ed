// Runs now, while Home is being read. It would otherwise hold up the first list that is opened.
import '@shopify/flash-list';

import { AddRoundScreen } from './AddRound/AddRoundScreen';
import { EditRoundScreen } from './AddRound/EditRoundScreen';
import { GameDetailScreen } from './GameDetail/GameDetailScreen';
import { GroupsScreen } from './Groups/GroupsScreen';
import { HistoryScreen } from './History/HistoryScreen';
import { LedgerScreen } from './Ledger/LedgerScreen';
import { NewGameScreen } from './NewGame/NewGameScreen';
import { NightScreen } from './Night/NightScreen';
import { OpeningBalancesScreen } from './OpeningBalances/OpeningBalancesScreen';
import { PaywallScreen } from './Paywall/PaywallScreen';
import { PlayerDetailScreen } from './PlayerDetail/PlayerDetailScreen';
import { PlayersScreen } from './Players/PlayersScreen';
import { RecordPaymentScreen } from './RecordPayment/RecordPaymentScreen';
import { notInSample } from './Sample/notInSample';
import { ScoreboardScreen } from './Scoreboard/ScoreboardScreen';
import { SettingsScreen } from './Settings/SettingsScreen';
import { SettleUpScreen } from './SettleUp/SettleUpScreen';
import { SettlementScreen } from './Settlement/SettlementScreen';
import { StatsScreen } from './Stats/StatsScreen';
import { WelfareScreen } from './Welfare/WelfareScreen';

export { openSample } from '../state/openSample';

/**
 * Every screen but Home, fetched as one file once Home is up. A file for each would be worse: Metro
 * moves whatever two files share into the bundle that Home waits for. That goes for the chart and the QR code too,
 * which share their drawing and animation libraries with the lists. Nothing runs until it is used.
 */
export const LATER_SCREENS = {
  NewGame: NewGameScreen,
  Scoreboard: ScoreboardScreen,
  AddRound: AddRoundScreen,
  EditRound: EditRoundScreen,
  Settlement: SettlementScreen,
  Night: NightScreen,
  Players: PlayersScreen,
  PlayerDetail: PlayerDetailScreen,
  Groups: GroupsScreen,
  Ledger: LedgerScreen,
  RecordPayment: RecordPaymentScreen,
  SettleUp: SettleUpScreen,
  OpeningBalances: OpeningBalancesScreen,
  Welfare: WelfareScreen,
  History: HistoryScreen,
  GameDetail: GameDetailScreen,
  Stats: StatsScreen,
  Paywall: PaywallScreen,
  Settings: notInSample(SettingsScreen),
};
