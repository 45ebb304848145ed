import { createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanup, render } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Db } from '../src/db/database';
import { loadLaterScreens } from '../src/screens/lazyScreen';
import { stackAt } from '../src/screens/linking';
import type { Routes } from '../src/screens/routes';
import { attachBook } from '../src/state/session/book';
import { attachPremium } from '../src/state/premium/entitlement';
import { openTestDatabase } from './database';

/** Renders the whole app on real SQLite at an address, such as `/game/g1/round`. */
export async function renderApp(path = '/', book?: Db) {
  // An app that a test rendered earlier would follow the new book.
  cleanup();
  const db = book ?? (await openTestDatabase());
  await Promise.all([attachPremium(db), attachBook(db), loadLaterScreens()]);
  const navigation = createNavigationContainerRef<Routes>();
  render(<App navigation={{ initialState: stackAt(path), ref: navigation }} />);
  // Lets the screens' first reads arrive.
  await act(() => db.write(async () => undefined));
  return { db, navigation, routeName: () => navigation.getCurrentRoute()?.name };
}
