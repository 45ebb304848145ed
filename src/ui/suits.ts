/** The four pips, each a path in a box of 24. Drawn, because a phone turns ♥ into an emoji. */
export const SUIT_PATHS = {
  spade:
    'M12 1C9.5 5.5 2.5 9 2.5 14a4.7 4.7 0 0 0 8.4 2.9C10.7 19.5 9.8 21.3 8 23h8c-1.8-1.7-2.7-3.5-2.9-6.1A4.7 4.7 0 0 0 21.5 14C21.5 9 14.5 5.5 12 1z',
  heart:
    'M12 22.5C9.5 17.5 1.5 13.5 1.5 7.7A5.4 5.4 0 0 1 12 6a5.4 5.4 0 0 1 10.5 1.7c0 5.8-8 9.8-10.5 14.8z',
  diamond: 'M12 .5Q16 7 21 12q-5 5-9 11.5Q8 17 3 12q5-5 9-11.5z',
  club: 'M12 1a4.9 4.9 0 0 0-3.7 8.1 4.9 4.9 0 1 0 2.6 7.2C10.7 19.2 9.9 21.2 8 23h8c-1.9-1.8-2.7-3.8-2.9-6.7a4.9 4.9 0 1 0 2.6-7.2A4.9 4.9 0 0 0 12 1z',
};

export type Suit = keyof typeof SUIT_PATHS;
