import { runCommand } from './command';

runCommand();
