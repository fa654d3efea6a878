/** The installed command. It is bundled into dist, beside the browser app. */
import { join } from 'node:path';

import { runCommand } from './command';

runCommand(join(__dirname, 'web'));
