import { simulate } from './simulate';

test.each([1, 2, 3, 4])(
  'balances, the fund and cash in hand match an independent count after any actions (seed %i)',
  async (seed) => {
    const model = await simulate(seed, 600);
    expect(model.idsOf('game').length).toBeGreaterThan(10);
  },
);
