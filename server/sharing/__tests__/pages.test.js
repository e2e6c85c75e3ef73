import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { imagesIn, ownNote, PNG, submit } from './support.js';
import { PASSWORD, startServer } from '../../__tests__/harness.js';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const page = async (address) => {
  const response = await fetch(address);
  return { status: response.status, headers: response.headers, html: await response.text() };
};

test('a published note is listed on its owner’s profile until it is unpublished', async () => {
  const { owner, vault, note, address, publish } = await ownNote(server, '# Plan\n\nPublic words');
  await owner.addNote(vault, 'Diary.md', 'Private words');
  const { handle, displayName } = await owner.ok('PATCH', '/account', { displayName: 'Owner', bio: 'Writes.' });
  const profile = `${server.url}/@${handle}`;
  assert.equal((await page(`${profile}/${note.id}`)).status, 404);

  const { url } = await publish();
  assert.equal((await owner.ok('GET', address)).published, true);
  assert.deepEqual(await owner.ok('GET', `${address}/published`), { published: true, url });
  assert.deepEqual((await server.call('GET', `/profiles/${handle.toUpperCase()}`)).body, {
    handle,
    displayName,
    bio: 'Writes.',
    url: profile,
    documents: [{ id: note.id, title: 'Plan', updatedAt: note.updatedAt, url }],
  });
  assert.match((await server.call('GET', `/profiles/${handle}/documents/${note.id}`)).body.html, /Public words/);
  const { html } = await page(url);
  assert.equal(html.match(/<h1/g).length, 1);
  assert.ok(html.includes(`mdvault://profile/${handle}?docId=${note.id}&amp;server=${encodeURIComponent(server.url)}`));
  assert.doesNotMatch((await page(profile)).html + html, /Diary|Private|example\.com/);

  await publish(false);
  assert.equal((await owner.ok('GET', `${address}/published`)).published, false);
  assert.equal((await page(url)).status, 404);
  assert.doesNotMatch((await page(profile)).html, /Plan/);
});

test('a note cannot be published by a collaborator, or read under someone else’s handle', async () => {
  const { note, address, publish, invite } = await ownNote(server, 'text');
  const guest = await server.signUp();
  await invite(guest);
  assert.equal((await guest.call('PUT', `${address}/published`, { published: true })).status, 403);
  await publish();
  assert.equal((await page(`${server.url}/@${guest.user.handle}/${note.id}`)).status, 404);
});

for (const [what, remove] of Object.entries({
  note: ({ owner, address }) => owner.ok('DELETE', address),
  vault: ({ owner, vault }) => owner.ok('DELETE', `/vaults/${vault.id}`),
  account: ({ owner }) => owner.ok('DELETE', '/account', { password: PASSWORD }),
})) {
  test(`deleting the ${what} takes its public page and images away at once`, async () => {
    const owned = await ownNote(server, '![](../photo.png)', { 'photo.png': PNG });
    const { url } = await owned.publish();
    const image = new URL(imagesIn((await page(url)).html)[0].src, url);
    assert.equal((await fetch(image)).status, 200);
    await remove(owned);
    assert.deepEqual([(await page(url)).status, (await fetch(image)).status], [404, 404]);
    assert.doesNotMatch((await page(`${server.url}/@${owned.owner.user.handle}`)).html, /Plan/);
  });
}

test('a page shows no frontmatter, comment or other note, nor whether a linked note exists', async () => {
  const body = [
    '---\nsalary: secret-property\n---',
    'Shown %%secret-comment ![[hidden.png]]%% <!-- secret-html -->',
    '[[Diary|one]] [[Missing|one]] ![[Diary|one]] ![[report.pdf|one]] ![one](embed:0)',
  ].join('\n');
  const files = { 'Diary.md': Buffer.from('secret-diary'), 'hidden.png': PNG, 'report.pdf': Buffer.from('secret') };
  const { owner, vault, link, publish } = await ownNote(server, body, files);
  const { url } = await publish();

  for (const html of [String((await submit(server, await link())).bytes), (await page(url)).html]) {
    assert.doesNotMatch(html, /secret|salary|Diary|Private|<img/);
    assert.equal(html.split('<a class="wikilink unresolved">one</a>').length, 5);
  }
  const { changes } = await owner.ok('GET', `/vaults/${vault.id}/changes`);
  for (const { id } of changes) assert.equal((await fetch(`${url}/images/${id}`)).status, 404);
});

test('whatever users write stays text, under a policy that allows no script', async () => {
  const attack = '"><script>alert(1)</script><img src=x onerror=alert(1)>';
  const body = `---\ntitle: '${attack}'\n---\n${attack}\n\n[a](javascript:alert(1)) ![${attack}](nowhere.png)`;
  const { owner, link, publish } = await ownNote(server, body);
  await owner.ok('PATCH', '/account', { displayName: '<script>alert(1)</script>', bio: attack });
  const { url } = await publish();
  const shared = await submit(server, await link());

  const pages = [await page(url), await page(`${server.url}/@${owner.user.handle}`)];
  for (const { html, headers } of [...pages, { html: String(shared.bytes), headers: shared.headers }]) {
    assert.match(html, /&lt;script&gt;/);
    assert.doesNotMatch(html, /<script|<img|href="javascript/);
    assert.match(headers.get('content-security-policy'), /^default-src 'none'; style-src 'self';/);
    assert.doesNotMatch(headers.get('content-security-policy'), /script|unsafe/);
    assert.deepEqual([headers.get('cache-control'), headers.get('referrer-policy')], ['no-store', 'no-referrer']);
  }
  assert.doesNotMatch((await page(`${server.url}/@${encodeURIComponent(attack)}`)).html, /<script/);
});

test('a large note is rendered whole', async () => {
  const { link } = await ownNote(server, `${'A *paragraph* of text.\n\n'.repeat(20_000)}![[end.png]]`, {
    'end.png': PNG,
  });
  const { html } = (await server.call('POST', `/shared/${(await link()).token}`, {})).body;
  assert.equal(html.split('<em>').length, 20_001);
  assert.equal((await fetch(imagesIn(html)[0].src)).status, 200);
});

test('behind a path prefix every address of a page carries it', async (t) => {
  const behind = await startServer({ MDVAULT_PUBLIC_URL: 'http://localhost:8080/vault' });
  t.after(() => behind.close());
  const { owner, link, publish } = await ownNote(behind, '![[photo.png]]', { 'photo.png': PNG });
  const [made, { url }] = [await link(), await publish()];
  assert.equal(made.url, `http://localhost:8080/vault/shared/${made.token}`);

  const paths = [made.url, url, `http://localhost/vault/@${owner.user.handle}`].map((each) => new URL(each).pathname);
  const pages = [await submit(behind, made), ...(await Promise.all(paths.map((path) => behind.call('GET', path))))];
  const addresses = pages.flatMap(({ bytes }) => [...String(bytes).matchAll(/(?:href|src|action)="(\/[^"]*)"/g)]);
  assert.equal(addresses.length, 9);
  for (const [, address] of addresses) {
    assert.match(address, /^\/vault\//);
    assert.equal((await behind.call('GET', address)).status, 200);
  }
});
