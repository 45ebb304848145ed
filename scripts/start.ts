import { runCommand } from '../bin/command';
import { buildWebIfChanged } from './web-build';

void runCommand(buildWebIfChanged);
