// Angles are in turns: 0 is the top of the dial, and 1 is a full clockwise rotation.

// A touch this close to the knob, on the other side of the top, continues from the knob.
const KNOB_TOLERANCE_TURNS = 0.08;

export function getPointAtTurn(turn, radius) {
  const radians = turn * 2 * Math.PI;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns the angle, from 0 to 1, of a point relative to the dial's centre. */
export function getTurnAtPoint({ x, y }) {
  return (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
}

/**
 * Returns the angle equivalent to `turn` that is nearest to `previousTurn`. A drag past the top goes
 * below 0 or above 1, where the caller clamps it, so the dial never jumps between empty and full.
 */
export function unwrapTurn(turn, previousTurn) {
  return turn + Math.round(previousTurn - turn);
}

export function getDragStartTurn(touchTurn, knobTurn) {
  const nearestTurn = unwrapTurn(touchTurn, knobTurn);
  return Math.abs(nearestTurn - knobTurn) < KNOB_TOLERANCE_TURNS ? nearestTurn : touchTurn;
}
