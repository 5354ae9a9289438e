#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { program } from 'commander';
import { StartupError } from './runtime/startupError';

if (existsSync('.env')) process.loadEnvFile('.env');

program.name('gold-shop').description("A jeweller's server: live gold prices, alarms and orders.");

// Each command loads only its own code, so a real shop never loads the demo.
program
  .command('serve')
  .description('run a real shop, with settings from the environment or .env')
  .action(async () => (await import('./commands/serve')).serve());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
