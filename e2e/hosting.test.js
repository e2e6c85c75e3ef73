import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDevice } from './support/device.js';
import { eventually, PASSWORD, setStage } from './support/index.js';
import { startServer } from '../server/__tests__/harness.js';
import { startProxy } from '../server/hosting/__tests__/proxy.js';

const stage = setStage();

const writeIn = async (device, owner, note, text) => {
  await device.field('Note text').click();
  await device.page.keyboard.type(text);
  await eventually(async () => assert.ok((await owner.ok('GET', `/documents/${note.id}`)).body.includes(text)));
};

test('under a path prefix the app works, also offline, and asks for nothing outside the prefix', async (t) => {
  const proxy = await startProxy();
  const url = `${proxy.url}/my/notes`;
  const server = await startServer({ MDVAULT_PUBLIC_URL: url, MDVAULT_WEB: process.env.MDVAULT_WEB });
  proxy.target = server.url;
  const device = await openDevice(stage.browser, { url });
  t.after(() => device.close().finally(proxy.close).finally(server.close));
  const requested = [];
  device.context.on('request', (request) => requested.push(request.url()));

  await device.page.goto(url);
  await device.signUp('owner@example.com', PASSWORD);
  await device.text('Create your first vault').waitFor();
  const owner = await server.signIn('owner@example.com');
  const vault = await owner.addVault();
  const note = await owner.addNote(vault, 'Plan.md', 'A plan.');
  await device.row('Notes').first().click();
  await device.row('Plan').first().click();
  await writeIn(device, owner, note, 'Typed');
  assert.equal(device.page.url(), `${url}/app/vaults/${vault.id}/notes/${note.id}`);

  await device.installed();
  await device.setOffline(true);
  await device.page.reload();
  await device.page.getByText('Typed').first().waitFor();
  assert.deepEqual(
    requested.filter((address) => !address.startsWith(url) && !/^(data|blob):/.test(address)),
    [],
  );
});

test("the app contacts only the user's server, whatever a note embeds", async (t) => {
  const [chosen, third] = await Promise.all([startServer(), startProxy()]);
  t.after(() => chosen.close().finally(third.close));
  third.target = chosen.url;
  const owner = await chosen.signUp();
  const vault = await owner.addVault();
  const embeds = `![pixel](${third.url}/pixel.png)\n\n<img src="${third.url}/tag.png"><iframe src="${third.url}"></iframe>`;
  const note = await owner.addNote(vault, 'Clipping.md', `A clipping.\n\n${embeds}\n\nThe end.`);

  // The page comes from one server, and the account is on another.
  const device = await stage.device();
  const { accessToken, refreshToken, user } = owner;
  const session = JSON.stringify({ accessToken, refreshToken, server: chosen.url, user });
  await device.page.evaluate((json) => localStorage.setItem('mdvault.session', json), session);
  const requested = [];
  device.context.on('request', (request) => requested.push(request.url()));
  device.page.on('websocket', (socket) => requested.push(socket.url().replace(/^ws/, 'http')));

  await device.visit(`vaults/${vault.id}/notes/${note.id}`);
  await device.text('A clipping.').click();
  await device.page.keyboard.type('Typed');
  await eventually(async () => assert.match((await owner.ok('GET', `/documents/${note.id}`)).body, /Typed/));
  await device.button('Preview').click();
  await device.text('The end.').waitFor();

  const allowed = [`${stage.server.url}/app/`, `${chosen.url}/`, 'data:', 'blob:'];
  assert.deepEqual(
    requested.filter((address) => !allowed.some((start) => address.startsWith(start))),
    [],
  );
  assert.ok(requested.includes(`${chosen.url}/sync/nudges`));
});
