import { runCli } from './commands/run-cli';
import { createProductionServices } from './create-production-services';
import { exitWithError } from './operator-error';

runCli(() => createProductionServices(process.env), process.argv.slice(2)).catch(exitWithError);
