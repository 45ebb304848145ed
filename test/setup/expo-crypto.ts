import { webcrypto } from 'node:crypto';

// Jest's stock stand-in for expo-crypto leaves arrays zeroed, which would make every id the same.
export const getRandomValues = (array) => webcrypto.getRandomValues(array);
export const randomUUID = () => webcrypto.randomUUID();
