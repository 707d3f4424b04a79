import { formatFloorInput, parseFloor } from '../floorInput';

test.each([
  ['5', 5],
  [' 12f ', 12],
  ['5층', 5],
  ['B1', -1],
  ['b2', -2],
  ['-1', -1],
  ['지하 3층', -3],
])('parses %p as floor %p', (text, expectedFloor) => {
  expect(parseFloor(text)).toBe(expectedFloor);
});

test.each(['', '0', 'B0', 'B', '1.5', 'lobby'])('rejects %p', text => {
  expect(parseFloor(text)).toBeNull();
});

test.each([-2, 7])('parses its own text for floor %p', floor => {
  expect(parseFloor(formatFloorInput(floor))).toBe(floor);
});
