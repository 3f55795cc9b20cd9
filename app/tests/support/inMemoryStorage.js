/** The part of AsyncStorage that the app uses. As on iOS, a multi-key write is not atomic. */
export function createInMemoryStorage(entries = []) {
  const values = new Map(entries);
  let isReadFailing = false;
  let remainingWriteCount = Infinity;

  function readValue(key) {
    if (isReadFailing) throw new Error(`Reading ${key} failed.`);
    return values.get(key) ?? null;
  }

  function countWrite(key) {
    if (remainingWriteCount <= 0) throw new Error(`Writing ${key} failed.`);
    remainingWriteCount -= 1;
  }

  return {
    values,
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    getAllKeys: async () => [...values.keys()],

    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        countWrite(key);
        values.set(key, value);
      }
    },

    async multiRemove(keys) {
      for (const key of keys) {
        countWrite(key);
        values.delete(key);
      }
    },

    setReadsFailing(isFailing) {
      isReadFailing = isFailing;
    },

    setWritesFailing(isFailing) {
      remainingWriteCount = isFailing ? 0 : Infinity;
    },

    /** Lets `keyCount` more keys be written or removed, and fails every write after that. */
    failWritesAfter(keyCount) {
      remainingWriteCount = keyCount;
    },
  };
}
