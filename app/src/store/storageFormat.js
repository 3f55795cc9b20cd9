const FORMAT_VERSION = 1;

export const SESSION_KEY = 'tideover:session';

export function getAccountKeyPrefix(userId) {
  return `tideover:user:${userId}:`;
}

export function serializeDocument(fields) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields });
}

/** Returns null for a missing key, and throws for a document that a later release wrote. */
export async function readDocument(storage, key) {
  const text = await storage.getItem(key);
  if (text === null) return null;
  const document = JSON.parse(text);
  if (document.formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `${key} has formatVersion ${document.formatVersion}; expected ${FORMAT_VERSION}.`,
    );
  }
  return document;
}

export function writeDocument(storage, key, fields) {
  return storage.multiSet([[key, serializeDocument(fields)]]);
}
