import { shortName } from './shortName';
import { initialOf, syllablesOf } from './syllables';

test.each([
  'a|s|h|a',
  'श्री|नि|वा|स',
  'ल|क्ष्मी| जी',
  'ప్ర|సా|ద్',
  'కృ|ష్ణ|మూ|ర్తి',
  'రా|జ్\u200c|కు|మా|ర్',
  'கோ|வி|ந்|த்',
  'ஸ்ரீ|த|ர்',
  'ல|க்ஷ்|மி',
])('a name parts only between syllables: %s', (parted) => {
  const syllables = parted.split('|');
  expect(syllablesOf(syllables.join(''))).toEqual(syllables);
  expect(initialOf(syllables.join(''))).toBe(syllables[0].toUpperCase());
});

test('a name that is shortened keeps its conjuncts whole', () => {
  const table = ['लक्ष्मीनारायण शर्मा', 'लक्ष्मीनारायण शास्त्री'];
  expect(shortName(table[1], table, 4)).toEqual({ start: 'लक्ष्मी…', mark: 'शास्त्री' });
});
