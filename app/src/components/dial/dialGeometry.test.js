import { getDragStartTurn, getPointAtTurn, getTurnAtPoint, unwrapTurn } from './dialGeometry';

describe.each([
  { position: 'top', turn: 0, x: 0, y: -10 },
  { position: 'right', turn: 0.25, x: 10, y: 0 },
  { position: 'bottom', turn: 0.5, x: 0, y: 10 },
  { position: 'left', turn: 0.75, x: -10, y: 0 },
])('the $position of the dial', ({ turn, x, y }) => {
  it(`is the turn ${turn}`, () => {
    expect(getTurnAtPoint({ x, y })).toBe(turn);
  });

  it(`is the point ${x}, ${y}`, () => {
    expect(getPointAtTurn(turn, 10)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
});

describe('unwrapTurn', () => {
  it('keeps a turn on the same side of the top', () => {
    expect(unwrapTurn(0.5, 0.25)).toBe(0.5);
  });

  it('continues above 1 when the top is crossed clockwise', () => {
    expect(unwrapTurn(0.125, 0.875)).toBe(1.125);
  });

  it('continues below 0 when the top is crossed anticlockwise', () => {
    expect(unwrapTurn(0.875, 0.125)).toBe(-0.125);
  });

  it('returns into the range when the top is crossed back', () => {
    expect(unwrapTurn(0.875, 1.125)).toBe(0.875);
  });
});

describe('getDragStartTurn', () => {
  it('continues from an empty knob that is touched just left of the top', () => {
    expect(getDragStartTurn(0.9375, 0)).toBe(-0.0625);
  });

  it('continues from a full knob that is touched just right of the top', () => {
    expect(getDragStartTurn(0.0625, 1)).toBe(1.0625);
  });

  it('starts at a touch that is far from the knob', () => {
    expect(getDragStartTurn(0.75, 0)).toBe(0.75);
  });
});
