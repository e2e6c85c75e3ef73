const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const CLI = path.join(__dirname, '../../cli/mdvault.js');

/** Component tests run the whole app against the real server. It has its own process, out of reach of Jest's loader. */
module.exports = async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'mdvault-'));
  // The model is found or fetched through the machine's own environment. A developer's server settings stay out.
  const machine = Object.entries(process.env).filter(([name]) => !name.startsWith('MDVAULT_'));
  const env = { ...Object.fromEntries(machine), MDVAULT_DATA: folder, MDVAULT_PORT: '0' };
  const child = spawn(process.execPath, [CLI, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  globalThis.server = { child, folder };

  const [firstOutput] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]);
  const [url] = /http:\/\/[\w.:]+\d/.exec(firstOutput) ?? [];
  if (!url) throw new Error('The server did not start.');
  process.env.EXPO_PUBLIC_MANAGED_URL = url;
};
