import { createRequire } from 'node:module';

import { Argument, Command, CommanderError, InvalidArgumentError } from 'commander';

import { EXIT, report, reportFailure } from './output.js';
import { LIMITS, PLANS } from '../core/limits.js';

const { version } = createRequire(import.meta.url)('../package.json');

const FOOTER = `
<vault> is a vault's name or id. Client commands use the saved login, or MDVAULT_URL and MDVAULT_TOKEN.
Operator commands run on the server's machine, with the server's MDVAULT_ settings.

Exit codes: 0 done, 1 failed, 2 wrong usage or setting, 3 not signed in or not allowed, 4 not found,
5 conflict, 6 server unreachable, 7 done in part.`;

const upTo = (max) => (value) => {
  if (/^\d+$/.test(value) && value >= 1 && value <= max) return Number(value);
  throw new InvalidArgumentError(`Give a whole number from 1 to ${max}.`);
};

const addClientCommands = (add) => {
  add('login [url]', 'login', 'sign in to a server, and save an API token')
    .option('--email <email>', "the account's e-mail; the password is asked for, or read from standard input")
    .option('--with-token', 'read an API token in place of a password');
  add('logout', 'login', 'forget the saved login, and revoke the token that login made');
  add('vaults', 'notes', 'list your vaults').option('--create <name>', 'make a vault');
  add('ls <vault> [folder]', 'notes', 'list notes, at any depth').option('-l, --long', 'with size and time');
  add('cat <vault> <path>', 'notes', 'print a note');
  add('put <vault> <path> [file]', 'notes', 'create or replace a note, from a file or standard input').option(
    '--if-match <etag>',
    'replace it only if it still has this etag',
  );
  add('mv <vault> <from> <to>', 'notes', 'rename or move a note or folder; a <to> that ends in / is a folder');
  add('rm <vault> <path>', 'notes', 'move a note to the trash').option('-r, --recursive', 'a folder and all it holds');
  add('search <vault> [query...]', 'questions', 'find notes; the query may come from standard input')
    .option('-s, --semantic', 'by meaning (Pro)')
    .option('-n, --limit <count>', 'at most this many', upTo(LIMITS.searchResults));
  add('ask <vault> [question...]', 'questions', 'answer from the notes; the question may come from standard input');
  add('import <vault> <source>', 'import', 'add a folder, a zip or one file; - is a zip on standard input');
  add('export <vault> [file]', 'export', 'save a vault as a zip; - is standard output').option(
    '-f, --force',
    'replace the file if it exists',
  );
};

const addOperatorCommands = (add) => {
  add('serve', 'serve', 'run the server and its web app; docs/self-hosting.md lists its settings');
  add('users', 'operator', 'list the accounts');
  add('invite', 'operator', 'make a code for one sign-up').option('--days <count>', 'valid for', upTo(365), 7);
  add('set-plan <email>', 'operator', "change an account's plan").addArgument(
    new Argument('<plan>', 'the new plan').choices(Object.keys(PLANS)),
  );
  add('reset-password <email>', 'operator', 'give an account a new password, and sign its devices out').option(
    '--choose',
    'ask for the password, or read it from standard input, in place of a random one',
  );
  add('backup <folder>', 'backup', "copy the server's data into a new folder, while it runs");
  add('restore <folder>', 'backup', "put a backup into a stopped server's data folder").option(
    '-f, --force',
    'set aside the data that is there',
  );
};

/** Runs the command line. A command's file is loaded only when it runs, so that client commands never load the server. */
export const run = async (argv) => {
  const program = new Command('mdvault')
    .description('A Markdown vault: its server, and a client for any such server.')
    .version(version)
    .option('--json', 'print the result, or the error, as JSON')
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError('Add --help to see the usage.')
    .addHelpText('after', FOOTER)
    .exitOverride();

  const add = (usage, file, description) =>
    program
      .command(usage)
      .description(description)
      .action(async (...inputs) => {
        const { commands } = await import(`./commands/${file}.js`);
        report(await commands[inputs.pop().name()](...inputs), program.opts());
      });
  program.commandsGroup('Client commands:');
  addClientCommands(add);
  program.commandsGroup('Operator commands:');
  addOperatorCommands(add);
  program.helpCommand(false);

  try {
    await program.parseAsync(argv);
  } catch (error) {
    if (error instanceof CommanderError) process.exitCode = error.exitCode && EXIT.usage;
    else reportFailure(error, program.opts());
  }
};
