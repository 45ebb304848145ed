import { screen } from '@testing-library/react-native';

import { gameAfter } from '../../../../test/gameAfter';
import { tapAll } from '../../../../test/gestures';

function expectPlaces(...texts) {
  const places = screen.getAllByTestId('place');
  expect(places).toHaveLength(texts.length);
  texts.forEach((text, at) => expect(places[at]).toHaveTextContent(text.replaceAll('|', '')));
}

const ROUNDS = [
  { A: 0, B: 40, C: 80 },
  { A: 10, B: 0, C: 20 },
];

test('a pool ranks by total, with drops left and money put in', async () => {
  await gameAfter('pool101', { buyIn: 100_00 }, ...ROUNDS, { A: 0, B: 20, C: 20 });
  await tapAll('standings');
  expectPlaces(
    '1|A|10|4 drops · put in ₹100',
    '2|B|60|2 drops · put in ₹100',
    '3|C|120|Out · put in ₹100',
  );
  await tapAll('back reentry confirm standings');
  expectPlaces(
    '1|A|10|4 drops · put in ₹100',
    '2|B|60|2 drops · put in ₹100',
    '2|C|60|2 drops · put in ₹200',
  );
});

test.each([
  ['at ₹1', { pointValue: 10_000 }, ['+₹110', '−₹10', '−₹100']],
  [
    'for the difference',
    { pointValue: 10_000, pointsMethod: 'pairwise' },
    ['+₹120', '+₹30', '−₹150'],
  ],
  ['for nothing', { pointValue: 0 }, ['+110', '−10', '−100']],
])('Points %s ranks by what was won', async (_, rules, [a, b, c]) => {
  await gameAfter('points', rules, ...ROUNDS);
  await tapAll('standings');
  expectPlaces(`1|A|${a}|10 points`, `2|B|${b}|40 points`, `3|C|${c}|100 points`);
});

test('Deals counts deals and chips, and the most chips lead', async () => {
  await gameAfter('deals', { buyIn: 0, deals: 3 }, { A: 40, B: 20, C: 0 });
  expect(await screen.findByTestId('table-talk')).toHaveTextContent('Deal 2 of 3 · B deals');
  await tapAll('standings');
  expectPlaces('1|C|300|chips', '2|B|220|chips', '3|A|200|chips');
  await tapAll('back add-round drop-0 middle-2');
  expect(screen.getByRole('heading', { name: 'Deal 2 of 3' })).toBeOnTheScreen();
  expect(screen.getByTestId('preview-1')).toHaveTextContent('280 chips');
  await tapAll('back back');
  expect(screen.getAllByTestId('home-standing')[0]).toHaveTextContent('C300chips');
});
