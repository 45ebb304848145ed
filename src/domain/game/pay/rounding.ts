import { paise, type Paise } from '../../money/paise';

/**
 * What to add to each of some amounts that sum to zero, so that all are multiples of the unit and
 * still do. Each rounds down, and the units left over go to the largest remainders, the earlier
 * amount first on a tie.
 */
export function roundingsOf(amounts: readonly Paise[], unit: number): Paise[] {
  const remainders = amounts.map((amount) => ((amount % unit) + unit) % unit);
  const unitsLeft = remainders.reduce((sum, remainder) => sum + remainder) / unit;
  return remainders.map((remainder, place) => {
    const ahead = remainders.filter(
      (other, otherPlace) => other > remainder || (other === remainder && otherPlace < place),
    );
    return paise((ahead.length < unitsLeft ? unit : 0) - remainder);
  });
}
