/** Bounds on everything that is typed or imported, each set well above real use. */
export const LIMITS = {
  nameLength: 30,
  noteLength: 200,
  /** ₹1 crore, in paise. */
  amount: 1_00_00_000_00,
  /** ₹10,000 a point, in ten-thousandths of a rupee. Keeps every game's pot a safe integer. */
  pointValue: 10_000_0000,
  /** 20%, in hundredths of a percent. */
  welfarePercent: 20_00,
  score: 999,
  poolLimit: 9999,
  reentries: 99,
  deals: 20,
  table: 6,
  largeTable: 10,
  /** Everyone who sat down in one game, counting those who left. */
  seatsInGame: 20,
  playersInResult: 40,
  roundsInGame: 1000,
  seatEventsInGame: 1000,
  /** The things that one correction lists as changed. */
  alterations: 50,
  groupSize: 100,
  sharesInExpense: 500,
  books: 50,
} as const;
