import appConfig from '../app.config';
import eas from '../eas.json';
import { checkStoreBuild } from '../scripts/store-build';

const configWith = (env) => {
  jest.replaceProperty(process, 'env', env);
  return appConfig();
};
afterEach(() => jest.restoreAllMocks());

describe("EAS's store profile", () => {
  const store = eas.build.store.env;

  test.each([undefined, '', 'http://billing.example', 'billing.example', 'https://'])(
    'refuses to bundle with the backend address %p',
    (address) => {
      expect(() => checkStoreBuild({ ...store, EXPO_PUBLIC_BACKEND_URL: address })).toThrow(
        /store build needs EXPO_PUBLIC_BACKEND_URL/,
      );
    },
  );

  test('has a config before EAS has fetched the address', () => {
    const config = configWith(store);
    expect(config.android.package).toBe(config.ios.bundleIdentifier);
  });
});

test('a mistyped variant is not taken for an ordinary build', () => {
  expect(() => checkStoreBuild({ APP_VARIANT: 'Store' })).toThrow(/APP_VARIANT/);
});

test('a sub-path is passed on, or refused if it is not one', () => {
  expect(configWith({ BASE_PATH: '/club/rummy' }).experiments.baseUrl).toBe('/club/rummy');
  expect(() => configWith({ BASE_PATH: 'rummy/' })).toThrow(/BASE_PATH is like \/rummy/);
});
