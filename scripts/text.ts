import { updateCatalogs } from './catalogs';
import { main } from './tools';

main(updateCatalogs);
