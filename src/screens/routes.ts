import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Every screen and what it is opened with. Their addresses are in linking.ts. */
export type Routes = {
  Home: undefined;
  NewGame: { groupId?: string } | undefined;
  Scoreboard: { gameId: string };
  AddRound: { gameId: string };
  EditRound: { gameId: string; roundIndex: number; seat?: number };
  Settlement: { gameId: string };
  Night: { gameId: string };
  Players: undefined;
  PlayerDetail: { playerId: string };
  Groups: undefined;
  Ledger: undefined;
  RecordPayment: { playerId?: string } | undefined;
  /** `playerIds` is joined with commas. */
  SettleUp: { playerIds?: string } | undefined;
  OpeningBalances: undefined;
  Welfare: undefined;
  History: undefined;
  GameDetail: { gameId: string };
  Stats: undefined;
  Paywall: undefined;
  Settings: undefined;
};

export type RouteName = keyof Routes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

/** The stack's navigation, for components below a screen. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
