import { INITIAL_CURSOR } from '../../schemas/sync.js';
import { ApiError } from '../../utils/api-error.js';

export function formatCursor(syncEpoch, version) {
  return `${syncEpoch}.${version}`;
}

/** Returns the cursor's version, or throws `cursor_invalid` when this database did not issue it. */
export function parseCursor(cursor, { syncEpoch, syncVersion }) {
  if (cursor === INITIAL_CURSOR) return 0;
  const [, epoch, version] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  if (epoch !== syncEpoch || Number(version) > syncVersion) throw new ApiError('cursor_invalid');
  return Number(version);
}
