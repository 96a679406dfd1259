const MAX_CACHE_SIZE = 1024

/**
 * Caches `compute` by the identity of its argument. The cache is emptied when full, to bound
 * memory.
 */
export function memoizeByKey<K, V extends string | object>(compute: (key: K) => V): (key: K) => V {
  const cache = new Map<K, V>()
  return (key) => {
    let value = cache.get(key)
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear()
      value = compute(key)
      cache.set(key, value)
    }
    return value
  }
}
