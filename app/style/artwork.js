// Bundled images that decorate the app itself, so a catalog update cannot remove them.
export { default as curry } from '../../assets/catalog/images/beef-curry.webp'
export { default as empanadas } from '../../assets/catalog/images/beef-empanadas.webp'
export { default as pho } from '../../assets/catalog/images/beef-pho.webp'
export { default as satay } from '../../assets/catalog/images/beef-satay.webp'
export { default as tamales } from '../../assets/catalog/images/beef-tamales.webp'
export { default as dutchOven } from '../../assets/catalog/images/dutch-oven.webp'
export { default as steak } from '../../assets/catalog/images/steak-with-chimichurri.webp'
export { default as stuffedPeppers } from '../../assets/catalog/images/stuffed-peppers.webp'
