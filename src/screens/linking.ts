import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { RouteName, Routes } from './routes';

const screens = {
  Home: '',
  NewGame: 'new',
  Scoreboard: 'game/:gameId',
  Standings: 'game/:gameId/standings',
  AddRound: 'game/:gameId/round',
  EditRound: {
    path: 'game/:gameId/round/:roundIndex',
    parse: { roundIndex: Number, seat: Number },
  },
  GameLabel: 'game/:gameId/name',
  Settlement: 'game/:gameId/settlement',
  Night: 'night/:gameId',
  Players: 'players',
  PlayerDetail: 'players/:playerId',
  Groups: 'groups',
  Ledger: 'ledger',
  RecordPayment: 'ledger/payment',
  Expense: 'ledger/expense',
  SettleUp: 'ledger/settle-up',
  OpeningBalances: 'ledger/opening',
  Welfare: 'welfare',
  Statement: 'statement',
  History: 'history',
  GameDetail: 'history/:gameId',
  Result: 'result',
  Stats: 'stats',
  Paywall: 'premium',
  Settings: 'settings',
  Import: 'import',
  Help: 'help',
  Books: 'books',
} satisfies Record<RouteName, unknown>;

/** Empty except in a browser build made for a sub-path of its host. */
const BASE = process.env.EXPO_BASE_URL ?? '';
const config = { screens, path: BASE || undefined };

export const ROUTE_NAMES = Object.keys(screens) as RouteName[];

/** Where Back leads, on the way to Home, from a screen that was opened by its address. */
const PARENTS: Partial<Record<string, RouteName>> = {
  Standings: 'Scoreboard',
  AddRound: 'Scoreboard',
  EditRound: 'Scoreboard',
  GameLabel: 'Scoreboard',
  PlayerDetail: 'Players',
  RecordPayment: 'Ledger',
  Expense: 'Ledger',
  SettleUp: 'Ledger',
  OpeningBalances: 'Ledger',
  Statement: 'Ledger',
  GameDetail: 'History',
  Result: 'History',
  Help: 'Settings',
};

function routeAt(path: string) {
  try {
    return getStateFromPath<Routes>(path, config)?.routes.at(-1);
  } catch {
    // A stray % cannot be decoded, which makes it one more unknown address.
    return undefined;
  }
}

/** The stack for an address. An unknown one gives Home alone. */
export function stackAt(path: string) {
  const home = { name: 'Home' };
  const route = routeAt(path);
  if (!route || route.name === 'Home') return { routes: [home] };

  const parent = PARENTS[route.name];
  if (!parent) return { routes: [home, route] };
  const params =
    parent === 'Scoreboard' ? { gameId: (route.params as Routes['AddRound']).gameId } : undefined;
  return { routes: [home, { name: parent, params }, route] };
}

export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config,
  getStateFromPath: stackAt,
  // Home keeps its last slash: without it the address is outside the service worker's scope.
  getPathFromState: (state) => BASE + getPathFromState<Routes>(state, { screens }),
  // An address stands for a whole stack, so it replaces the present one and never adds to it.
  getActionFromState: () => undefined,
};
