#!/usr/bin/env node
import { program } from 'commander';
import packageJson from '../package.json' with { type: 'json' };
import { exitWithAdvice } from '../serve';
import { accountCommands } from './accounts';
import { backupCommand, restoreCommand } from './backup';
import { doctorCommand } from './doctor';
import { serveCommand } from './serve';

program
  .name('eme')
  .description('Encrypted Messaging Email. Settings come from the environment, for every command alike.')
  .version(packageJson.version);

for (const command of [serveCommand, doctorCommand, backupCommand, restoreCommand, ...accountCommands])
  program.addCommand(command);

const given = process.argv.slice(2);
await program.parseAsync(given.length > 0 ? given : [serveCommand.name()], { from: 'user' }).catch(exitWithAdvice);
