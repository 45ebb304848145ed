/** Starts with a letter, a currency sign or an emoji, so that it is never read as part of a number. */
export const isPlainSymbol = (symbol: string): boolean =>
  /^[\p{L}\p{Sc}\p{So}][\p{L}\p{M}\p{Sc}\p{So}./]*$/u.test(symbol);

/** ₹40 and R$40, but AED 40. */
export const touchesDigits = (symbol: string): boolean => /[\p{Sc}\p{So}]$/u.test(symbol);

export const RUPEE_SYMBOLS = /[₹₨]|(?:rupees?|rs|re|inr|रु|रू|రూ|ரூ|ರೂ)\.?/.source;

const RUPEE = new RegExp(`^(?:${RUPEE_SYMBOLS})$`, 'i');

export const isRupee = (symbol: string): boolean => RUPEE.test(symbol);
