import { indexCatalog } from '../../app/domain/catalog'
import bundledCatalog from '../../assets/catalog/catalog.json'

export { bundledCatalog }
export const catalog = indexCatalog(bundledCatalog)
