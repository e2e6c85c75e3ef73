import assert from 'node:assert/strict';

import { VaultError } from '../../../core/errors.js';
import { liveEntries, readEntry } from '../../../server/documents/queries.js';
import { invite, listCollaborators, removeCollaborator } from '../../../server/sharing/collaborators.js';
import { createVault } from '../../../server/vaults/vaults.js';
import { textsOnServer } from '../../__tests__/simulation/checks.js';
import { PROGRESS } from '../../__tests__/simulation/mishaps.js';
import { SHARED } from '../../index.js';
// Loaded ahead, since a run does not wait for the disk.
import '../engine.js';
import { createLive } from '../index.js';

const EXPECTED = ['not_found', 'storage_full', 'forbidden', 'offline'];

const linesOf = (text) => text.match(/.+\n/g) ?? [];
const bodyOf = async ({ server }, id) => String((await readEntry(server.app.db, id)).bytes);
const actorOf = ({ owner }) => ({ userId: owner.id, source: 'api' });

const share = (world, { id: docId, vaultId }, role) =>
  invite(world.server.app, actorOf(world), { docId, vaultId }, { email: world.guest.email, role });

const withLine = ({ random }, text, line) => {
  const lines = text.split(/(?<=\n)/);
  return lines.toSpliced(random.below(lines.length + 1), 0, line).join('');
};

/** Changes a note on a device, and says whether the change was stored. */
const edit = async (world, device, pickId, change) => {
  const replica = world.random.pick(device.replicas);
  const vault = replica.vault(device.user === world.guest ? SHARED : world.minutes.vaultId);
  try {
    await vault.load();
    const id = pickId(replica);
    const { body: base } = await vault.readNote(id);
    const body = change(base);
    world.log(`${device.name} edits the shared ${vault.get(id)?.path} ${JSON.stringify(body)}`);
    await vault.saveNote(id, { base, body });
    return true;
  } catch (error) {
    if (device.life.isOver || (error instanceof VaultError && EXPECTED.includes(error.code))) return false;
    throw error;
  }
};

const addLine = async (world, device, pickId) => {
  const line = world.newSharedLine();
  if (await edit(world, device, pickId, (text) => withLine(world, text, line))) world.sharedLines.add(line);
};

/** Whatever the vaults hold, and the texts that devices have set aside. */
const keptLines = async (world) => {
  const exports = await Promise.all(world.devices.map(({ replica }) => replica.exportChanges()));
  const stored = await Promise.all([world, { ...world, ...world.minutes }].map(textsOnServer));
  return new Set(
    [...stored.flatMap((texts) => [...texts]), ...exports.flat().map(({ body }) => body)].flatMap(linesOf),
  );
};

/**
 * Shared notes in the sync simulation. A guest's devices join the owner's. Notes of the simulated vault become shared
 * while they are moved, deleted and restored; and one more note, the minutes, is only ever edited, so that it can be
 * held to more: no line twice, and none back after it was deleted.
 */
export const sharedNotes = {
  steps: 700,
  settings: { live: createLive },

  async setUp(world) {
    const { server, owner, ledger } = world;
    let count = 0;
    // A merged text need not be one that anyone typed, so here a text is owed line by line.
    Object.assign(world, {
      owedTexts: ledger.owed,
      sharedLines: new Set(),
      cutLines: new Set(),
      erasedLines: new Set(),
      unsavedLines: new Set(),
    });
    world.newSharedLine = () => `${String.fromCodePoint(0x1f600 + (count % 64))} shared ${(count += 1)}\n`;
    ledger.owed = () => [];
    const { condemn, newLine, saved } = ledger;
    // A line whose save failed may still reach the others, and goes again when its author types on without it.
    let lastLine;
    ledger.newLine = () => {
      world.unsavedLines.add((lastLine = newLine()));
      return lastLine;
    };
    ledger.saved = (text) => {
      saved(text);
      if (text.includes(lastLine)) world.unsavedLines.delete(lastLine);
    };
    ledger.condemn = (text) => {
      condemn(text);
      for (const line of linesOf(text)) world.erasedLines.add(line);
    };

    world.guest = await server.addUser();
    const vault = await createVault(server.app, owner.id, { name: 'Team' });
    const content = await server.app.prepareNote('agenda\n');
    const create = (draft) => draft.create({ path: 'Minutes.md', content });
    world.minutes = await server.app.writer.write(actorOf(world), vault.id, create);
    await share(world, world.minutes, 'edit');
    world.guests = [
      await world.addDevice({ user: world.guest }),
      await world.addDevice({ user: world.guest, tabs: 2 }),
    ];
    for (const { replica } of world.devices) replica.sync();
    await world.flush();
  },

  actions: [
    // Twice the deliveries, since there are more devices and each shared note has its own requests.
    ...PROGRESS,
    { weight: 20, run: (world) => addLine(world, world.random.pick(world.devices), () => world.minutes.id) },
    {
      weight: 16,
      run: (world) => addLine(world, world.random.pick(world.guests), ({ shared }) => world.random.pick(shared)?.id),
    },
    {
      weight: 4,
      async run(world) {
        const device = world.random.pick(world.devices);
        let line;
        const cut = (text) => {
          line = world.random.pick(linesOf(text));
          world.sharedLines.delete(line);
          return text.replace(line, '');
        };
        // A guest's deletion may be refused after a removal.
        if ((await edit(world, device, () => world.minutes.id, cut)) && device.user === world.owner)
          world.cutLines.add(line);
      },
    },
    {
      weight: 2,
      async run(world) {
        const { server, minutes } = world;
        const line = world.newSharedLine();
        const content = await server.app.prepareNote(withLine(world, await bodyOf(world, minutes.id), line));
        world.log(`a script adds ${line}`);
        const write = async (draft) => draft.update(await draft.byId(minutes.id), content);
        await server.app.writer.write(actorOf(world), minutes.vaultId, write);
        world.sharedLines.add(line);
      },
    },
    {
      weight: 8,
      async run(world) {
        const notes = liveEntries(world.server.app.db, world.vaultId).where('kind', '=', 'note').orderBy('pathKey');
        const note = world.random.pick([world.minutes, ...(await notes.execute())]);
        const role = world.random.pick(['edit', 'edit', 'edit', 'edit', 'view', undefined]);
        world.log(`the guest's role on ${note.path} becomes ${role}`);
        if (role) await share(world, note, role);
        else await removeCollaborator(world.server.app, note.id, world.guest.id).catch(() => {});
      },
    },
  ],

  async check(world) {
    const { server, minutes, guests, restores } = world;
    for (const { name, user, replicas } of world.devices) {
      for (const replica of replicas) {
        const [vaultId, notes] = user === world.guest ? [SHARED, replica.shared] : [minutes.vaultId, [minutes]];
        for (const { id } of notes) {
          const { body } = await replica.vault(vaultId).readNote(id);
          assert.equal(body, await bodyOf(world, id), `diverged: ${name} differs on a shared note`);
        }
      }
    }
    const isInvited = (await listCollaborators(server.app.db, minutes.id)).length > 0;
    for (const { replica } of guests)
      assert.equal(
        replica.shared.some(({ id }) => id === minutes.id),
        isInvited,
      );

    const kept = await keptLines(world);
    // A restore from backup takes along what only the server still had, and brings deleted lines back.
    const owed = [...world.owedTexts().flatMap(linesOf), ...(restores > 0 ? [] : world.sharedLines)];
    assert.deepEqual(
      owed.filter((line) => !kept.has(line) && !world.erasedLines.has(line) && !world.unsavedLines.has(line)),
      [],
      'lost: saved lines are nowhere',
    );
    if (restores > 0) return;
    const lines = linesOf(await bodyOf(world, minutes.id));
    assert.deepEqual(lines, [...new Set(lines)], 'doubled: a line is in the minutes twice');
    assert.deepEqual(
      lines.filter((line) => world.cutLines.has(line)),
      [],
      'a deleted line has come back',
    );
  },
};
