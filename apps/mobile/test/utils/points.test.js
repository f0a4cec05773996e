import {
  formatCount,
  formatMissingPoints,
  formatNumber,
  formatSignedPoints,
  getMissingPoints,
  getSignedPoints,
  sumPoints,
} from '../../src/utils/points';

test("groups thousands as the device's locale does", () => {
  expect(formatNumber(12345)).toBe((12345).toLocaleString());
});

test.each([
  [15, '+15'],
  [-5, '−5'],
  [0, '0'],
  [-0, '0'],
])('formats %d signed points as %s', (points, expected) => {
  expect(formatSignedPoints(points)).toBe(expected);
});

test.each([
  [0, '0 points'],
  [1, '1 point'],
  [-1, '−1 point'],
  [2, '2 points'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'point')).toBe(expected);
});

test('formats a count with an irregular plural', () => {
  expect(formatCount(3, 'try', 'tries')).toBe('3 tries');
});

test.each([
  [1, 'Needs 1 more point'],
  [20, 'Needs 20 more points'],
])('formats %d missing points as "%s"', (missingPoints, expected) => {
  expect(formatMissingPoints(missingPoints)).toBe(expected);
});

test.each([
  ['deposit', 5],
  ['fee', -5],
])('signs the points of a %s card', (kind, expected) => {
  expect(getSignedPoints({ kind, points: 5 })).toBe(expected);
});

test.each([
  [[], 0],
  [[15, -5], 10],
])('sums entries of %j to %d', (values, expected) => {
  expect(sumPoints(values.map(points => ({ points })))).toBe(expected);
});

test.each([
  [10, 20],
  [30, 0],
  [40, 0],
  [-5, 35],
])('a balance of %d is %d points short of a cost of 30', (balance, expected) => {
  expect(getMissingPoints({ cost: 30 }, balance)).toBe(expected);
});
