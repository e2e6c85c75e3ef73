import { VaultError } from '../../../core/errors.js';
import { joinPath, nameOf } from '../../../core/paths.js';

// Few names, in several spellings, so that devices often choose the same one.
const FOLDERS = ['', '', 'Work', 'work', 'Work/Old', 'Café', 'Cafe\u0301', 'Ideas'];
const NAMES = ['Plan', 'plan', 'Diary', 'Über', 'U\u0308ber', 'List', 'Trip', '日記'];
const TEMPLATE = '# Today\n';
const EXPECTED = ['path_taken', 'invalid_path', 'not_found', 'storage_full'];

const byPath = (a, b) => (a.path + a.size < b.path + b.size ? -1 : 1);

/** What people do on a device. Each action gets the world, the device, one of its tabs, and that tab's vault. */
const act = (weight, name, run) => ({
  weight,
  async run(world) {
    const device = world.random.pick(world.writers);
    const replica = world.random.pick(device.replicas);
    if (!replica.vaults.some(({ id }) => id === world.vaultId)) return;
    const vault = replica.vault(world.vaultId);
    const log = (text) => world.log(`${device.name} ${name} ${text}`);
    const pick = (kind) =>
      world.random.pick(
        vault
          .entries()
          .filter((entry) => entry.kind === kind)
          .sort(byPath),
      );
    try {
      await vault.load();
      await run({ ...world, device, replica, vault, log, pick });
    } catch (error) {
      if (!device.life.isOver && !(error instanceof VaultError && EXPECTED.includes(error.code))) throw error;
      log(`failed: ${error.code}`);
    }
  },
});

const somePath = (random) => joinPath(random.pick(FOLDERS), `${random.pick(NAMES)}.md`);

/** Adds a line that no other edit has, or now and then one that another device may add too. */
const typeInto = ({ random, ledger }, text) => {
  if (random.chance(0.1)) return `${text}the same line\n`;
  const lines = text.split(/(?<=\n)/);
  lines.splice(random.below(lines.length + 1), 0, ledger.newLine());
  return lines.join('');
};

const save = async (context, editor) => {
  const { device, ledger, log } = context;
  const { vault, id, body: base } = editor;
  const body = typeInto(context, base);
  const [current] = await vault.readBodies([id]);
  log(`${vault.get(id)?.path} ${JSON.stringify(body)}`);
  // A save that is cut short may have happened all the same, but then it is not owed.
  ledger.typed(device, body, [base], current);
  const saved = await vault.saveNote(id, { body, base });
  if (saved.body !== body) ledger.typed(device, saved.body, [body, current]);
  ledger.saved(saved.body);
  Object.assign(editor, { id: saved.id, body: saved.body });
};

const openNote = async ({ vault, pick }) => {
  const note = pick('note');
  return note && { vault, id: note.id, body: (await vault.readNote(note.id)).body };
};

export const PEOPLE = [
  act(8, 'creates', async ({ random, ledger, device, vault, log }) => {
    const body = random.chance(0.15) ? TEMPLATE : `${ledger.newLine()}\nsecond\n\nthird\n`;
    const path = somePath(random);
    log(`${path} ${JSON.stringify(body)}`);
    ledger.typed(device, body, []);
    await vault.createNote({ path, body });
    ledger.saved(body);
  }),

  act(14, 'edits', async (context) => {
    const editor = await openNote(context);
    if (editor) await save(context, editor);
    if (editor) context.device.editors = [editor, ...context.device.editors.slice(0, 1)];
  }),

  // The editor has not taken in what arrived since it last saved.
  act(8, 'goes on typing in', async (context) => {
    const editor = context.random.pick(context.device.editors);
    if (editor) await save(context, editor);
  }),

  act(4, 'moves', async ({ random, vault, pick, log }) => {
    const [note, path] = [pick('note'), somePath(random)];
    if (!note) return;
    log(`${note.path} to ${path}`);
    await vault.moveNote(note.id, random.chance(0.5) ? path : joinPath(random.pick(FOLDERS), nameOf(note.path)));
  }),

  act(3, 'deletes', async ({ device, vault, pick, log }) => {
    const note = pick('note');
    if (!note) return;
    log(note.path);
    device.undos = [await vault.deleteNote(note.id)];
  }),

  act(1, 'makes the folder', async ({ random, vault, log }) => {
    const path = random.pick(FOLDERS);
    log(path);
    await vault.createFolder(path);
  }),

  act(3, 'moves the folder', async ({ random, vault, log }) => {
    const [from, to] = [random.pick(FOLDERS), random.pick(FOLDERS)];
    log(`${from} to ${to}`);
    await vault.moveFolder(from, to);
  }),

  act(1.5, 'deletes the folder', async ({ random, device, vault, log }) => {
    const path = random.pick(FOLDERS);
    log(path);
    device.undos = [await vault.deleteFolder(path)];
  }),

  act(1.5, 'undoes', async ({ device, log }) => {
    log('the last deletion');
    await device.undos.pop()?.undo();
  }),

  act(1.5, 'restores', async ({ random, vault, log }) => {
    const note = random.pick(vault.trash().sort(byPath));
    if (!note) return;
    log(note.path);
    await vault.restoreNote(note.id);
  }),

  act(1, 'erases', async ({ random, ledger, vault, log }) => {
    const note = random.pick(vault.trash().sort(byPath));
    if (!note) return;
    log(note.path);
    ledger.condemn((await vault.readNote(note.id)).body);
    await vault.eraseNotes([note.id]);
  }),

  act(2, 'resolves', async ({ random, ledger, device, replica, vault, log }) => {
    const conflict = random.pick(replica.conflicts.filter(({ vaultId }) => vaultId === vault.id));
    if (!conflict) return;
    const { mine, theirs, path } = await replica.readConflict(conflict.noteId);
    const decision = random.pick([
      { keep: 'theirs' },
      { keep: 'both' },
      { body: `${mine}${theirs}${ledger.newLine()}` },
    ]);
    log(`${path} ${JSON.stringify(decision)}`);
    if (decision.body) ledger.typed(device, decision.body, [mine, theirs]);
    await replica.resolveConflict(conflict.noteId, decision);
    if (decision.body) ledger.saved(decision.body);
  }),
];
