import { parseArea, parseFloor, parseShare } from '../unitValues';

test.each([
  ['1/2', 1, 2],
  ['2분의 1', 1, 2],
  ['0.5', 5, 10],
  ['50%', 50, 100],
  ['33.33 %', 3333, 10000],
  ['1', 1, 1],
])(
  'the share %s is the exact fraction %d/%d',
  (text, numerator, denominator) => {
    expect(parseShare(text)).toEqual({ numerator, denominator });
  },
);

test.each(['', '%', '0', '50', '3/2', '1/0', '-0.5', 'half', '0.1234567891'])(
  'the share "%s" is invalid',
  text => {
    expect(parseShare(text)).toBeNull();
  },
);

test.each([
  ['3', 3],
  ['12f', 12],
  ['B2', -2],
  ['지하 1층', -1],
  ['0', null],
  ['roof', null],
])('the floor "%s" is %s', (text, expectedFloor) => {
  expect(parseFloor(text)).toBe(expectedFloor);
});

test.each([
  ['84.9712', 84.9712],
  ['1,203.45', 1203.45],
  ['45,2', null],
  ['1.23456', null],
  ['0', null],
])('the area "%s" is %s', (text, expectedArea) => {
  expect(parseArea(text)).toBe(expectedArea);
});
