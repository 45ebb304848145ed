import { shortName } from './shortName';

const shortened = (names, room) =>
  names
    .map((name) => shortName(name, names, room))
    .map(({ start, mark }) => (mark ? `${start}|${mark}` : start));

test.each([
  ['Srinivas K,Srinivas R,Asha', 'Srin…|K,Srin…|R,Asha'],
  ['Srinivas Kumar,srinivas Krishna,Srinivas Reddy', 'Sri…|Ku,sri…|Kr,Srin…|R'],
  ['Srinivas,Srinivas K,Srinivasan', 'Srinivas,Srin…|K,Sri…|an'],
  ['Sai Ram Kumar A,Sai Ram Kumar B,Sai Ram Reddy', 'Sai…|K A,Sai…|K B,Sai Ram| R'],
  ['Venkatesh,Venkatraman', 'Ve…|esh,Venkat|r'],
  ['శ్రీనివాస్ కుమార్ జి,శ్రీనివాస్ రెడ్డి గారు', 'శ్రీనివాస్| కు,శ్రీనివాస్| రె'],
  ['Ravi,Ramesh,Venkatasubramanian', 'Ravi,Ramesh,Venkatasubramanian'],
])('in a narrow column, %s are %s', (names, expected) => {
  expect(shortened(names.split(','), 5)).toEqual(expected.split(','));
});

test('names stay whole where there is room to see them differ', () => {
  const names = ['Srinivas Kumar', 'Srinivas Reddy'];
  expect(shortened(names, 12)).toEqual(names);
});
