import { getInitials } from '../components/initials';

test.each([
  ['Minji Kim', 'MK'],
  ['Park & Partners Law', 'PP'],
  ['김민지', '민지'],
  ['(주)한빛정밀', '한빛'],
  ['🙂', '🙂'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
