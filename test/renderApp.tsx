import { createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanup, render } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Db } from '../src/db/database';
import { loadLaterScreens } from '../src/screens/lazyScreen';
import type { Routes } from '../src/screens/routes';
import { followLanguage } from '../src/state/language';
import { openAndAttachBook, restartScreensAt } from '../src/state/session/opening';
import { openTestDatabase } from './database';
import { shelfOf } from './shelf';

/** Renders the whole app on real SQLite at an address, such as `/game/g1/round`. */
export async function renderApp(path = '/', book?: Db) {
  // An app that a test rendered earlier would follow the new book.
  cleanup();
  const db = book ?? (await openTestDatabase());
  const shelf = await shelfOf(db);
  await Promise.all([openAndAttachBook(shelf), loadLaterScreens(), followLanguage()]);
  restartScreensAt(path);
  const navigation = createNavigationContainerRef<Routes>();
  render(<App navigation={{ ref: navigation }} />);
  // Lets the screens' first reads arrive.
  await act(() => db.write(async () => undefined));
  return { db, shelf, navigation, routeName: () => navigation.getCurrentRoute()?.name };
}
