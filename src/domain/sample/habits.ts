import { fractionOf, magnitude, paise, ZERO, type Paise } from '../money/paise';
import type { Dice } from './dice';

const TEN_RUPEES = 10_00;

interface Payer {
  /** The chance, in a hundred, that they square a game as it is settled. */
  paysNow: number;
  /** How much of their balance changes hands when they settle up. */
  amountFor: (balance: Paise, roll: Dice) => Paise;
}

const exact: Payer = {
  paysNow: 20,
  amountFor: (balance, roll) => fractionOf(magnitude(balance), 1, roll.chance(80) ? 1 : 2),
};

/** Carries the change, so the balance is hardly ever zero. */
const wholeTens: Payer = {
  paysNow: 0,
  amountFor: (balance) => magnitude(paise(balance - (balance % TEN_RUPEES))),
};

/** Takes winnings, and lets debts stand. */
const never: Payer = {
  paysNow: 0,
  amountFor: (balance) => (balance < 0 ? magnitude(balance) : ZERO),
};

/** How the player at each place in a made-up book pays. */
export const PAYMENT_HABITS = {
  exact: () => exact,
  wholeTens: () => wholeTens,
  never: () => never,
  mixed: (place) => (place === 0 ? never : place % 2 === 0 ? exact : wholeTens),
} satisfies Record<string, (place: number) => Payer>;

export type PaymentHabit = keyof typeof PAYMENT_HABITS;
