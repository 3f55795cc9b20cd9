import { pipeline } from 'node:stream/promises';

export function sendData(response, data = {}) {
  response.set('Cache-Control', 'no-store').json({ success: true, data });
}

/** Like `sendData`, for data whose JSON text is an async iterable of chunks. */
export async function streamData(response, jsonChunks) {
  async function* generateBody() {
    yield '{"success":true,"data":';
    yield* jsonChunks;
    yield '}';
  }

  try {
    await pipeline(generateBody, response.set('Cache-Control', 'no-store').type('json'));
  } catch (error) {
    const hasClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientDisconnected) throw error;
  }
}
