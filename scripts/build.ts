import { main } from './tools';
import { buildWeb } from './web-build';

main(buildWeb);
