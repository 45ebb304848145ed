import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Every screen and what it is opened with. Their addresses are in linking.ts. */
export type Routes = {
  Home: undefined;
  NewGame: { groupId?: string } | undefined;
  Scoreboard: { gameId: string };
  Standings: { gameId: string };
  AddRound: { gameId: string };
  EditRound: { gameId: string; roundIndex: number; seat?: number };
  GameLabel: { gameId: string };
  Settlement: { gameId: string };
  Night: { gameId: string };
  Players: undefined;
  PlayerDetail: { playerId: string };
  Groups: undefined;
  Ledger: undefined;
  /** `editId` is a record to edit. */
  RecordPayment: { playerId?: string; editId?: string } | undefined;
  /** `playerIds` is joined with commas. */
  Expense: { playerIds?: string; day?: string; editId?: string } | undefined;
  SettleUp: { playerIds?: string } | undefined;
  OpeningBalances: undefined;
  Welfare: undefined;
  /** `of` is `book`, `fund` or a player's id. With no days, it is this month's. */
  Statement: { of?: string; from?: string; to?: string } | undefined;
  History: undefined;
  GameDetail: { gameId: string };
  /** Enters a past game, with the table of the result `afterId` if given, or corrects `gameId`. */
  Result: { gameId?: string; afterId?: string } | undefined;
  Stats: undefined;
  Paywall: undefined;
  Import: undefined;
  /** `at` is the part that it opens on. */
  Settings: { at?: 'data' } | undefined;
  Help: undefined;
  Books: undefined;
};

export type RouteName = keyof Routes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

/** The stack's navigation, for components below a screen. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();

type Stop = { [Name in RouteName]: { name: Name; params?: Routes[Name] } }[RouteName];

/** Gives a way to put these screens over Home, in place of all that are there. */
export function useStartOver() {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  return (...stops: Stop[]) => {
    // The stack keeps its own key, or a browser's history would keep the screens that go.
    const stack = navigation.getState();
    const routes = stops.map((stop) => ({ ...stop, key: `${stop.name}-${key}` }));
    navigation.dispatch(
      CommonActions.reset({
        ...stack,
        routes: [...stack.routes.slice(0, 1), ...routes],
        index: routes.length,
      }),
    );
  };
}
