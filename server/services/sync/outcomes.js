export const APPLIED = { status: 'applied' };
export const STALE = { status: 'stale' };

export function createRejection(code, { field, message }) {
  return { status: 'rejected', code, message, field };
}
