const HEX_RADIX = 16;
const SHARD_COUNT = HEX_RADIX;

// Keys end in a UUID. Any other last character falls into shard 0.
const getShardIndex = (key) => Number.parseInt(key.slice(-1), HEX_RADIX) || 0;

/**
 * A stored set of storage keys. A key is added before its value is written and removed last, so the
 * next start finds every value without listing all keys. The set is sharded to keep one addition
 * small after a week offline.
 */
export class DurableKeySet {
  #storage;
  #shardKeys;
  #shards;

  static async load(storage, prefix) {
    const shardKeys = Array.from({ length: SHARD_COUNT }, (_, index) => prefix + index);
    const shards = await storage.readMany(shardKeys);
    return new DurableKeySet(
      storage,
      shardKeys,
      shards.map((keys) => new Set(keys)),
    );
  }

  constructor(storage, shardKeys, shards) {
    this.#storage = storage;
    this.#shardKeys = shardKeys;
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
      [...changedIndexes].map((index) => [this.#shardKeys[index], [...this.#shards[index]]]),
    );
  }
}
