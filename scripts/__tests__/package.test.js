import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import * as sdk from '../../sdk/index.js';
import { VARIABLES } from '../../server/settings.js';
import { generateSdk } from '../sdk/files.js';

const read = (path) => readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');

test("the SDK's generated files match the server's routes", async () => {
  for (const { filepath, text } of await generateSdk()) {
    assert.equal(readFileSync(filepath, 'utf8'), text, `${filepath} is stale: run "npm run generate".`);
  }
});

test('the SDK declares exactly what it exports', () => {
  const declared = read('sdk/index.d.ts').matchAll(/^export declare (?:const|function|class) (\w+)/gm);
  assert.deepEqual([...declared].map(([, name]) => name).sort(), Object.keys(sdk).sort());
});

test('the lock file names no registry', () => {
  assert.doesNotMatch(read('package-lock.json'), /"resolved": "https?:/);
});

test('the manual lists every setting', () => {
  const manual = read('docs/self-hosting.md');
  const undocumented = VARIABLES.filter((variable) => !manual.includes(`| \`${variable}\``));
  assert.deepEqual(undocumented, []);
});
