import { roundForDisplay } from './roundForDisplay';

it.each([
  [0, 0],
  [0.0012345, 0.00123],
  [0.1 + 0.2, 0.3],
  [16.66666, 16.7],
  [99.96, 100],
  [12345.6, 12346],
])('rounds %d to %d', (value, expected) => {
  expect(roundForDisplay(value)).toBe(expected);
});

it('keeps the given number of significant digits', () => {
  expect(roundForDisplay(123.456789, 6)).toBe(123.457);
});
