import { getRandomValues } from 'expo-crypto';

const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';

/** 80 random bits in 16 characters: every score carries a player's id, so length adds up. */
export const newId = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => ALPHABET[byte % 32]).join('');
