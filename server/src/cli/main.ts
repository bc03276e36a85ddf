import { Argument, Command } from 'commander';

import { importCity } from '../city-import/importCity.js';
import { OperatorError, resolveUserPath } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { parseInput } from '../http/validation.js';
import { emailSchema, roleAssignmentSchema, type RoleAssignment } from '../users/schemas.js';
import { assignRole } from '../users/service.js';
import { importPlacesCommand } from './importPlacesCommand.js';
import { exitWithError, runWithContext } from './runCommand.js';

const program = new Command('stadtspur').description('Administers a Stadtspur server');

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(() =>
    runWithContext(async ({ config }) => {
      const names = await migrateDatabase(config.databaseUrl);
      console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No migration is pending');
    }),
  );

program
  .command('import-city')
  .description('load streets, topics, places, media, tours and historical maps')
  .argument('<directory>', 'a city data directory', resolveUserPath)
  .option('--overwrite', 'also replace what editors have changed since the last import')
  .action((directory: string, { overwrite }: { overwrite?: boolean }) =>
    runWithContext(async (context) => {
      const { errorCount } = await importCity(context, directory, {
        overwrite,
        log: console.log,
      });
      if (errorCount > 0) {
        throw new OperatorError(`Refused entries: ${errorCount}. Everything else was imported.`);
      }
    }),
  );

program.addCommand(importPlacesCommand);

program
  .command('grant-role')
  .description('give an account a role, and create the account if there is none')
  .argument('<email>')
  .addArgument(new Argument('<role>').choices(roleAssignmentSchema.shape.role.options))
  .action((rawEmail: string, role: RoleAssignment['role']) =>
    runWithContext(async ({ pool }) => {
      const email = parseInput(emailSchema, rawEmail, 'email');
      const user = await assignRole(pool, null, { email, role });
      console.log(`${user.email} has the roles ${user.roles.join(', ')}`);
    }),
  );

await program.parseAsync().catch(exitWithError);
