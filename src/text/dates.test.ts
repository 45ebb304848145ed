import { format } from 'date-fns/format';
import fc from 'fast-check';

import { fullDateText, timeText } from './dates';

test('dates and times read as date-fns writes them', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), (time) => {
      expect(`${fullDateText(time)} ${timeText(time)}`).toBe(
        format(time, 'EEE, d MMM yyyy h:mm aaa'),
      );
    }),
  );
});
