import { loadProducts } from '#core/billing/index.js'
import { useQuery } from '#views/hooks/use-query.js'

/** Once `isLoading` is false, a product missing from `productsById` cannot be bought right now. */
export function useProducts () {
  const { result, errorCode, refetchResult } = useQuery(loadProducts)
  return {
    productsById: result ?? {},
    isLoading: !result && !errorCode,
    refetchProducts: refetchResult
  }
}
