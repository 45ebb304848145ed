import { closeNames } from './closeNames';

const NAMES = 'Asha,Geetha,José,Lakshmi,Ravi,Ravindra,Shravi,Srinivas K,రమేష్'.split(',');

test.each([
  ['ravi', ['Ravi', 'Ravindra', 'Shravi']],
  ['Ravi Kumar', ['Ravi']],
  ['Rvai', ['Ravi']],
  ['Ravinder', ['Ravindra']],
  ['Gita', ['Geetha']],
  ['Laxmi', ['Lakshmi']],
  ['Shreeniwas', ['Srinivas K']],
  ['Srinivas R', ['Srinivas K']],
  ['jose', ['José']],
  ['రమెష్', ['రమేష్']],
  ['Dev', []],
  ['50%_(', []],
  ['', NAMES],
])('%j suggests %j', (typed, names) => {
  const players = NAMES.map((name) => ({ name }));
  expect(closeNames(players, typed).map(({ name }) => name)).toEqual(names);
});
