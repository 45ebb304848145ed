import type { Dice } from '../../src/domain/sample/dice';
import type { Item } from './view';

/** None is part of another, or of the app's own words, since figures are matched to names. */
const NAMES = [
  ...['Asha', 'Bhanu', 'Chitra', 'Dinesh', 'Farida', 'Gopal', 'Hema', 'Imran', 'José'],
  ...['రమేష్', 'Rao, "Anna"', '=SUM(A)', '<b>', 'D’Souza'],
];
const SHEETS = [
  'Date,Asha,Gopal,José\n2025-10-03,300,-100,-200\n2025-10-17,-150.50,,150.50',
  'Name\t3 Oct\t7 Nov\nBhanu\t40\t-70\nరమేష్\t-40\t60',
  'Date,Description,Category,Cost,Currency,Hema,Imran\n2025-11-07,Rummy,Games,80,INR,80,-80\n2025-11-08,Tea,Food,30,INR,-15,15\n2025-11-09,Cash,Payment,50,INR,-50,50',
];
const NOT_NUMBERS = ['', ' ', '0', '-5', '1e3', '1.2.3', '12.345', '99999999999', 'abc'];

/** The first that matches a field's testID or its keyboard: what fits it, and what does not. */
const TEXTS: [field: RegExp, fitting: string[], unfit: string[]][] = [
  [/^import-cells/, SHEETS, ['', 'Date,"Asha', '1,2,3']],
  [/^score-/, ['2', '9', '15', '24', '37', '48', '66', '80'], ['', '0', '1', '95', '120', 'x']],
  [/^(rule|default)-/, ['20', '25', '40', '80'], NOT_NUMBERS],
  [/^(point|welfare)-value/, ['0.25', '1', '2', '5', '10'], NOT_NUMBERS],
  [/^buy-in/, ['25', '33.33', '100', '1,000'], NOT_NUMBERS],
  [/decimal|numeric/, ['1', '2.50', '5', '10', '40', '1,000'], NOT_NUMBERS],
  [/ date$/, ['2026-05-01', '2026-04-30', '2026-03-15', '2025-12-31'], ['2099-01-01']],
  [/^(game|result)-name/, ['Diwali', 'Sunday *special*', ''], ['w'.repeat(300)]],
  [/upi/, ['box@bank', 'friday.table@upi'], ['', 'no at sign']],
  [/pay-to/, ['Venmo @table', 'Account 0042', ''], ['w'.repeat(300)]],
  [/book-name/, ['Club', 'Family', '../Goa', "Rao's *5*"], ['', ' ', 'w'.repeat(300)]],
  [/^currency/, ['₹', '$', 'Rs', 'AED'], ['', '12', 'too long']],
  [/^(reason|note)/, ['Snacks', 'From the notebook', "New cards; it's 50%_("], ['', ' ']],
  [/^group-name/, ['Friday table', 'Office', 'Cousins', 'Club'], ['', ' ']],
  [/./, NAMES, ['', ' ', 'w'.repeat(300)]],
];

export function textFor({ testID, inputMode }: Item, dice: Dice, percentUnfit: number): string {
  const [, fitting, unfit] = TEXTS.find(([field]) => field.test(`${testID} ${inputMode}`))!;
  return dice.pick(dice.chance(percentUnfit) ? unfit : fitting);
}
