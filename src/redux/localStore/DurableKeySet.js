const SHARD_COUNT = 16;
const SHARD_KEYS = Array.from({ length: SHARD_COUNT }, (_, index) => `journal/${index}`);

// Keys end in a UUID. Any other last character falls into shard 0.
const getShardIndex = (key) => Number.parseInt(key.slice(-1), SHARD_COUNT) || 0;

/**
 * The durable set of storage keys that hold unsynced work. A key is added before its value is
 * written and removed last, so the next start finds everything without listing all keys. The set is
 * sharded to keep one addition small after a week offline.
 */
export class Journal {
  #storage;
  #shards;

  static async load(storage) {
    const shards = await storage.readMany(SHARD_KEYS);
    return new Journal(
      storage,
      shards.map((keys) => new Set(keys)),
    );
  }

  constructor(storage, shards) {
    this.#storage = storage;
    this.#shards = shards;
  }

  listKeys(prefix) {
    return this.#shards.flatMap((shard) => [...shard]).filter((key) => key.startsWith(prefix));
  }

  addKeys(keys) {
    this.#updateShards(keys, (shard, key) => !shard.has(key) && shard.add(key));
  }

  removeKeys(keys) {
    this.#updateShards(keys, (shard, key) => shard.delete(key));
  }

  #updateShards(keys, updateShard) {
    const changedIndexes = new Set();
    for (const key of keys) {
      const index = getShardIndex(key);
      if (updateShard(this.#shards[index], key)) changedIndexes.add(index);
    }
    this.#storage.writeMany(
      [...changedIndexes].map((index) => [SHARD_KEYS[index], [...this.#shards[index]]]),
    );
  }
}
