#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { program } from 'commander';
import type { BackupFlags } from './commands/backup';
import type { DemoFlags } from './commands/demo';
import type { FeedFlags } from './commands/feed';
import { StartupError } from './startupError';

if (existsSync('.env')) process.loadEnvFile('.env');

program.name('gold-shop').description("A jeweller's server: live gold prices, alarms and orders.");

// Each command loads only its own code, so a real shop never loads the demo.
program
  .command('serve')
  .description('run a real shop, with settings from the environment or .env')
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('demo')
  .description('run a whole trial shop on this machine')
  .option('--port <number>', 'the port to listen on', '3000')
  .option('--lan', 'let phones on the local network connect')
  .option('--data-dir <folder>', "where the demo's data is kept", 'data-demo')
  .action(async (options: DemoFlags) => (await import('./commands/demo')).demo(options));

program
  .command('feed')
  .description('publish references from a JSON address, or from JSON lines on standard input')
  .option('--url <address>', 'read this JSON address instead of standard input')
  .option('--every <seconds>', 'how often to read it (default: 10)')
  .option('--field <name=path...>', 'where a reference or asOf stands in it, such as xauUsd=data.ONS.satis')
  .option('--decimal-mark <comma|point>', 'how to read a number such as "6.624"')
  .option('--dry-run', 'print one reading and publish nothing')
  .action(async (flags: FeedFlags) => (await import('./commands/feed')).feed(flags));

program
  .command('backup <file>')
  .description('save the embedded database with its images, also while the shop runs')
  .option('--overwrite', 'replace the file if it exists')
  .action(async (file: string, flags: BackupFlags) =>
    (await import('./commands/backup')).backup(file, flags),
  );

program
  .command('restore <file>')
  .description("put a backup in place of a stopped shop's database, which is kept")
  .action(async (file: string) => (await import('./commands/backup')).restore(file));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
