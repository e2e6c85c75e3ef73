#!/usr/bin/env node
import { program } from 'commander';

program
  .command('serve')
  .description('run the server and its web app')
  .action(async () => (await import('./commands/serve.js')).serve());

await program.parseAsync();
