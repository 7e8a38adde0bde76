/**
 * @template Result
 * @param {(catalog: import('./catalog').Catalog) => Result} computeResult
 * @returns {typeof computeResult} Calls computeResult on first use of each catalog object, then reuses the result.
 */
export function memoizeByCatalog(computeResult) {
  const resultsByCatalog = new WeakMap()
  return catalog => {
    if (!resultsByCatalog.has(catalog)) {
      resultsByCatalog.set(catalog, computeResult(catalog))
    }
    return resultsByCatalog.get(catalog)
  }
}
