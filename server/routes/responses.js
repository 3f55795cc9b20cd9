import { pipeline } from 'node:stream/promises';

const SUCCESS_PREFIX = '{"success":true,"data":';
const SUCCESS_SUFFIX = '}';
const SUCCESS_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Type': 'application/json; charset=utf-8',
};

export function sendSerializedData(response, dataJson) {
  response.set(SUCCESS_HEADERS).end(SUCCESS_PREFIX + dataJson + SUCCESS_SUFFIX);
}

export function sendData(response, data = {}) {
  sendSerializedData(response, JSON.stringify(data));
}

/** `jsonChunks` is the JSON text of the data, as an async iterable. */
export async function streamData(response, jsonChunks) {
  async function* generateBody() {
    yield SUCCESS_PREFIX;
    yield* jsonChunks;
    yield SUCCESS_SUFFIX;
  }

  try {
    await pipeline(generateBody, response.set(SUCCESS_HEADERS));
  } catch (error) {
    const hasClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientDisconnected) throw error;
  }
}
