import { computeLevelScale, snapToStep, stepLevel } from './levelScale';

describe('computeLevelScale', () => {
  it.each([
    [0.25, 0.01],
    [1, 0.05],
    [2, 0.1],
    [2.5, 0.1],
    [4, 1],
    [30, 1],
    [180, 1],
    [340, 10],
    [1000, 50],
  ])('moves a package of %d in steps of %d', (packageQty, expected) => {
    expect(computeLevelScale({ packageQty, estimatedRemaining: 0 }).step).toBe(expected);
  });

  it.each([
    [12, 60],
    [41.5, 72],
    [10_000_000, 10_000_000],
  ])('with an estimate of %d ends at %d', (estimatedRemaining, expected) => {
    expect(computeLevelScale({ packageQty: 30, estimatedRemaining }).maximum).toBe(expected);
  });
});

describe('snapToStep', () => {
  it.each([
    [16.4, 1, 16],
    [0.29, 0.1, 0.3],
    [-0.2, 1, 0],
  ])('rounds %d to a multiple of %d', (value, step, expected) => {
    expect(snapToStep(value, step)).toBe(expected);
  });
});

describe('stepLevel', () => {
  it.each([
    [16, 1, 1, 17],
    [16.4, 1, 1, 17],
    [16.4, 1, -1, 16],
    [0.3, 0.1, 1, 0.4],
    [1.1, 0.1, -1, 1],
    [0, 1, -1, 0],
  ])('from %d with step %d in direction %d gives %d', (value, step, direction, expected) => {
    expect(stepLevel({ value, step, direction })).toBe(expected);
  });
});
