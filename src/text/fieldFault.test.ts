import * as v from 'valibot';

import { faultOf } from '../domain/records/fieldFault';
import { distinctIds, NameSchema, UpiIdSchema, wholeNumber } from '../domain/records/fields';
import { GameTypeSchema, PenaltiesSchema } from '../domain/records/rules';
import { fieldFaultText } from './fieldFault';

test.each([
  ['It must be a whole number from 1 to 999.', wholeNumber(1, 999), 1000],
  ['It must be a whole number from 0.', wholeNumber(0), 0.5],
  ['This name is too long.', NameSchema, 'a'.repeat(31)],
  ['An id is listed twice.', distinctIds(0, 5), ['a', 'a']],
  ['It is missing.', PenaltiesSchema, {}],
  ['Its size or form is not allowed.', UpiIdSchema, 'ravi'],
  ['It cannot be "{poker}".', GameTypeSchema, '{poker}'],
  [`It cannot be "${'x'.repeat(99)}.`, GameTypeSchema, 'x'.repeat(5000)],
])('%s', (sentence, schema, value) => {
  expect(fieldFaultText(faultOf(v.safeParse(schema, value).issues[0]))).toBe(sentence);
});
