import { chromiumDriver } from '../test/screens/chromium';
import { describeCoverage, neverReached } from '../test/screens/coverage';
import { SHORT_RUN, simulateScreens } from '../test/screens/simulate';
import { expect, test } from './support/test';

// A frozen page would hold a screenshot up too.
test.use({ screenshot: 'off' });

test('a simulated scorekeeper reaches every screen and action, and meets no fault', async ({
  page,
}) => {
  // Each step has a limit of its own.
  test.setTimeout(0);
  const coverage = await simulateScreens(await chromiumDriver(page, SHORT_RUN.seed), SHORT_RUN);
  console.log(`Reached: ${describeCoverage(coverage)}`);
  expect(neverReached(coverage)).toEqual([]);
});
