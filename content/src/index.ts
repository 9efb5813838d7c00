export { buildCatalogue } from './catalogue';
