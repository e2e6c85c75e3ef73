import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, it } from 'node:test';

import { mount } from './client.js';
import { needs, rclone, runProgram, webdavFlags } from './programs.js';
import { startServer } from '../../__tests__/harness.js';

const server = await startServer();
const scratch = mkdtempSync(join(tmpdir(), 'mdvault-'));
after(() => server.close().then(() => rmSync(scratch, { recursive: true })));

it('passes all five suites of litmus, with no warning', needs('litmus'), async () => {
  const { url, account, secret } = await mount(server);
  const { stdout } = await runProgram('litmus', [url, account.email, secret], { cwd: scratch }).catch(
    (failed) => failed,
  );
  const passed = [...stdout.matchAll(/summary for `(\w+)'.* 0 failed/g)].map(([, suite]) => suite);
  assert.deepEqual(passed, ['basic', 'copymove', 'props', 'locks', 'http'], stdout);
  assert.doesNotMatch(stdout, /warning|skipped/i);
});

it('gives rclone back what it copied in, with the same times', needs('rclone'), async () => {
  const { url, account, secret, notes } = await mount(server);
  const files = {
    '🍀 花园/读书 笔记.md': '# 标题\r\n',
    '🍀 花园/empty.md': '',
    "100% sure & #1 + it's; ok?.md": '\uFEFFtext',
    '.obsidian/app.json': '{}',
    'images/photo.png': Buffer.from([0x89, 0, 0xff, 0xfe]),
  };
  const [source, copy] = [join(scratch, 'source'), join(scratch, 'copy')];
  for (const [path, bytes] of Object.entries(files)) {
    mkdirSync(dirname(join(source, path)), { recursive: true });
    writeFileSync(join(source, path), bytes);
  }
  await rclone('touch', '-R', '--timestamp=2020-02-02T02:02:02', source);
  const flags = [...(await webdavFlags(url, account.email, secret)), '--webdav-vendor=rclone', '--retries=1'];
  await rclone('copy', source, ':webdav:', ...flags);
  await rclone('copy', ':webdav:', copy, ...flags);

  const describe = async (folder) =>
    (await rclone('lsf', '-R', '--files-only', '--format=pth', folder)).stdout.split('\n').sort();
  assert.deepEqual(await describe(copy), await describe(source));
  assert.equal((await notes()).length, 3);
});
