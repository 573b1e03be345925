import { resolve } from 'node:path';
import { Command } from 'commander';
import { backUp, restore } from '../core/backup/backup';
import { readSettings } from '../core/settings';
import { allMigrations } from '../server';

export const backupCommand = new Command('backup')
  .description('copy all data, as it is at one moment; the server can keep running')
  .argument('<folder>', 'a new or empty folder')
  .action(async (folder: string) => {
    const takenAt = await backUp(readSettings(process.env), allMigrations, resolve(folder));
    console.log(`Backed up to ${resolve(folder)}, as of ${takenAt}.`);
  });

export const restoreCommand = new Command('restore')
  .description('fill a new DATA_DIR or database from a backup; stop the servers first')
  .argument('<folder>', 'a folder that backup made')
  .action(async (folder: string) => {
    const takenAt = await restore(readSettings(process.env), allMigrations, resolve(folder));
    console.log(`Restored the backup of ${takenAt}. Start the server, and devices will carry on.`);
  });
