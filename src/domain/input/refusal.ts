export type NumberRefusal =
  | { code: 'numberBlank' | 'numberNegative' | 'numberUnreadable' }
  /** The two readings, in whole units. */
  | { code: 'numberCommaUnclear'; asDecimals: string; asThousands: number }
  | { code: 'numberTooPrecise'; decimals: number }
  /** `max` is in whole units, as it would be typed. */
  | { code: 'numberTooLarge'; max: number };

export type TextRefusal =
  | { code: 'nameBlank' | 'nameTooLong' | 'noteTooLong' | 'reasonBlank' }
  | { code: 'upiIdUnreadable' | 'currencyUnreadable' };
