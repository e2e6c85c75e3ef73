import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';

import { LIMITS, PLANS } from '../../../core/limits.js';
import { startServer } from '../../__tests__/harness.js';
import { noteContent } from '../content.js';

const server = await startServer();
after(() => server.close());
const owner = await server.signUp({ plan: 'pro' });

const refusal = ({ status, body }) => [status, body.code];
const create = (account, vault, path, body = '') =>
  account.call('POST', `/vaults/${vault.id}/documents`, { path, body });
const pathsOf = async (vault, kind = 'documents') =>
  (await owner.ok('GET', `/vaults/${vault.id}/${kind}`)).map(({ path }) => path);

describe('saving', () => {
  it('gives text back byte for byte', async () => {
    const vault = await owner.addVault();
    for (const [at, body] of [
      '\uFEFF# BOM\r\nCRLF\r\n',
      'no final newline',
      'nul \0 and 🌱 and e\u0301',
      '',
    ].entries()) {
      const { id } = await owner.addNote(vault, `${at}.md`, body);
      const note = await owner.ok('GET', `/documents/${id}`);
      assert.equal(note.body, body);
      assert.equal(note.size, Buffer.byteLength(body));
    }
  });

  it('refuses a stale or missing etag and keeps the newer text', async () => {
    const note = await owner.addNote(await owner.addVault(), 'a.md', 'one');
    await owner.save(note, 'two');
    const put = (body, headers) => owner.call('PUT', `/documents/${note.id}`, { body }, headers);
    assert.deepEqual(refusal(await put('three', { 'if-match': note.etag })), [412, 'stale_etag']);
    assert.deepEqual(refusal(await put('three')), [428, 'etag_required']);
    assert.equal(
      (await owner.call('DELETE', `/documents/${note.id}`, undefined, { 'if-match': note.etag })).status,
      412,
    );
    assert.equal((await owner.ok('GET', `/documents/${note.id}`)).body, 'two');
  });

  it('lets one of several simultaneous saves win', async () => {
    const note = await owner.addNote(await owner.addVault(), 'a.md', 'base');
    const put = (_, n) =>
      owner.call('PUT', `/documents/${note.id}`, { body: `edit ${n}` }, { 'if-match': `W/"${note.etag}"` });
    const statuses = (await Promise.all(Array.from({ length: 8 }, put))).map(({ status }) => status);
    assert.deepEqual(statuses.sort(), [200, ...Array(7).fill(412)]);
  });

  it('changes nothing for equal text', async () => {
    const vault = await owner.addVault();
    const note = await owner.addNote(vault, 'a.md', 'same');
    server.travel(1000);
    assert.deepEqual(await owner.save({ ...note, etag: 'stale' }, 'same'), note);
  });

  it('saves invalid frontmatter, flags it and does not index it', async () => {
    const note = await owner.addNote(await owner.addVault(), 'a.md', '---\ntags: [lost\n---\n#kept');
    assert.equal(note.frontmatterInvalid, true);
    assert.deepEqual(note.tags, ['kept']);
  });

  it('takes a note of exactly the limit and names the limit past it', async () => {
    const vault = await owner.addVault();
    assert.equal((await owner.addNote(vault, 'full.md', '\n'.repeat(LIMITS.noteBytes))).size, LIMITS.noteBytes);
    const { status, body } = await create(owner, vault, 'over.md', 'é'.repeat(LIMITS.noteBytes / 2 + 1));
    assert.equal(status, 413);
    assert.match(body.message, /5 Mi?B/);
  });

  it('never turns a malformed request into text', async () => {
    const vault = await owner.addVault();
    const note = await owner.addNote(vault, 'a.md', 'kept');
    const headers = { 'if-match': note.etag, 'content-type': 'application/json' };
    const put = (payload) => owner.call('PUT', `/documents/${note.id}`, payload, headers);
    assert.deepEqual(refusal(await put({ body: null })), [400, 'invalid_request']);
    assert.deepEqual(refusal(await put(Buffer.from('{"body":"caf\xe9"}', 'latin1'))), [400, 'invalid_encoding']);
    assert.deepEqual(refusal(await put(Buffer.from('{"body":'))), [400, 'invalid_json']);
    assert.deepEqual(refusal(await put({ body: 'half \ud83c' })), [422, 'invalid_text']);
    assert.equal((await owner.ok('GET', `/documents/${note.id}`)).body, 'kept');
  });
});

describe('paths', () => {
  it('are unique whatever their case or Unicode form', async () => {
    const vault = await owner.addVault();
    await owner.addNote(vault, 'Recipes/Crème.md');
    for (const path of ['recipes/CRÈME.md', 'Recipes/Cre\u0300me.md', 'Recipes/Crème.md/inside.md']) {
      assert.deepEqual(refusal(await create(owner, vault, path)), [409, 'path_taken']);
    }
    assert.equal((await owner.addNote(vault, 'RECIPES/Soup.md')).path, 'Recipes/Soup.md');
  });

  it('stay inside the vault and end in .md', async () => {
    const vault = await owner.addVault();
    for (const path of ['../a.md', '/a.md', 'a/../../b.md', 'a.txt', '', 'a\0.md', `${'a/'.repeat(64)}a.md`]) {
      assert.deepEqual(refusal(await create(owner, vault, path)), [400, 'invalid_path']);
    }
    assert.deepEqual(await pathsOf(vault, 'folders'), []);
  });

  it('change without changing the etag, and only from where the caller saw the note', async () => {
    const note = await owner.addNote(await owner.addVault(), 'draft.md', 'text');
    const moved = await owner.ok('POST', `/documents/${note.id}/move`, { path: 'Done/Draft.md', fromPath: 'draft.md' });
    assert.deepEqual([moved.path, moved.title, moved.etag], ['Done/Draft.md', 'Draft', note.etag]);
    const late = await owner.call('POST', `/documents/${note.id}/move`, { path: 'x.md', fromPath: 'draft.md' });
    assert.deepEqual(refusal(late), [412, 'stale_path']);
  });

  it('follow a folder that moves, which cannot move into itself', async () => {
    const vault = await owner.addVault();
    for (const path of ['a/b/one.md', 'a/two.md', 'a b/other.md', 'ab.md']) await owner.addNote(vault, path);
    await owner.ok('POST', `/vaults/${vault.id}/folders`, { path: 'a/empty' });
    const move = (fromPath, path) => owner.call('POST', `/vaults/${vault.id}/folders/move`, { fromPath, path });
    assert.deepEqual(refusal(await move('a', 'a/b/c')), [400, 'invalid_path']);
    await move('a', 'z/A');
    assert.deepEqual(await pathsOf(vault), ['a b/other.md', 'ab.md', 'z/A/b/one.md', 'z/A/two.md']);
    assert.deepEqual(await pathsOf(vault, 'folders'), ['a b', 'z', 'z/A', 'z/A/b', 'z/A/empty']);
  });
});

describe('links and tags', () => {
  it('show as soon as a save is acknowledged', async () => {
    const vault = await owner.addVault();
    const a = await owner.addNote(vault, 'A.md');
    const b = await owner.addNote(vault, 'B.md', 'See [[a|this]] and [[Later]] #idea');
    const backlinks = async () => (await owner.ok('GET', `/documents/${a.id}/backlinks`)).map(({ id }) => id);
    const targets = async () => (await owner.ok('GET', `/documents/${b.id}/links`)).map(({ toDocId }) => toDocId);
    assert.deepEqual(await backlinks(), [b.id]);
    assert.deepEqual(await targets(), [a.id, null]);
    assert.deepEqual(await owner.ok('GET', `/vaults/${vault.id}/tags`), [{ tag: 'idea', count: 1 }]);

    const later = await owner.addNote(vault, 'notes/x.md', '---\ntitle: Later\n---\n');
    assert.deepEqual(await targets(), [a.id, later.id]);
    await owner.save(b, 'nothing');
    assert.deepEqual(await backlinks(), []);
  });
});

describe('the Free plan', () => {
  it('refuses only new documents, counted over all vaults', async () => {
    const free = await server.signUp();
    const [first, second] = [await free.addVault(), await free.addVault()];
    await server.app.writer.write({ userId: free.user.id, source: 'api' }, first.id, async (draft) => {
      for (let n = 1; n < PLANS.free.documents; n += 1)
        await draft.create({ path: `${n}.md`, content: noteContent('') });
    });
    const racing = await Promise.all([create(free, first, 'x/last.md'), create(free, second, 'x/last.md')]);
    assert.deepEqual(racing.map(({ status }) => status).sort(), [201, 403]);
    assert.match(racing.find(({ status }) => status === 403).body.message, /500 documents/);

    const last = await free.save(racing.find(({ status }) => status === 201).body, 'still editable');
    await free.ok('DELETE', `/documents/${last.id}`);
    assert.equal((await create(free, second, 'room again.md')).status, 201);
  });
});
