import * as v from 'valibot';

export const PaiseSchema = v.pipe(v.number(), v.safeInteger(), v.brand('Paise'));

/** Whole paise. The brand keeps rupees, scores and scaled rates from passing as money. */
export type Paise = v.InferOutput<typeof PaiseSchema>;

export function paise(amount: number): Paise {
  if (!Number.isSafeInteger(amount)) throw new RangeError(`${amount} is not whole paise`);
  // Adding 0 turns -0 into 0.
  return (amount + 0) as Paise;
}

export const ZERO = paise(0);

export const negate = (amount: Paise): Paise => paise(-amount);

export const magnitude = (amount: Paise): Paise => paise(Math.abs(amount));

export const sumPaise = (amounts: readonly Paise[]): Paise =>
  paise(amounts.reduce<number>((sum, amount) => sum + amount, 0));

/** amount × numerator ÷ denominator, rounded down. The product can pass 2^53, hence BigInt. */
export const fractionOf = (amount: Paise, numerator: number, denominator: number): Paise =>
  paise(Number((BigInt(amount) * BigInt(numerator)) / BigInt(denominator)));

/** A point value of ₹1. Point values are held in ten-thousandths of a rupee. */
export const RUPEE_A_POINT = 10_000;

/** 100%. Percentages are held in hundredths of a percent. */
export const WHOLE_PERCENT = 100_00;

/** What a score costs at a point value, rounded half up to the paisa. */
export const costOfPoints = (score: number, pointValue: number): Paise =>
  fractionOf(paise(score * pointValue + 50), 1, 100);
