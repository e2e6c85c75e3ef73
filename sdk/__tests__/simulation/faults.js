/** Bugs to plant, one at a time, to show that the simulation notices. Each rewrites one line of the source as it loads. */
export const FAULTS = {
  'fold-after-send': {
    summary: 'an edit folds into a change that may already have reached the server',
    file: 'sdk/replica/outbox.js',
    from: 'changes[at].order > sent',
    to: 'true',
  },
  'root-first': {
    summary: 'the root record is written before the blobs that it points at',
    file: 'sdk/replica/store.js',
    from: 'await writeBlobs(blobs)',
    to: 'await writeRoot(json); await writeBlobs(blobs)',
  },
  'last-write-wins': {
    summary: "the server ignores an edit's etag",
    file: 'server/sync/rules.js',
    from: 'entry.etag === etag;',
    to: 'true;',
  },
};

let planted;

// The two hooks of `module.register`.
export const initialize = (name) => (planted = FAULTS[name]);

export const load = async (url, context, nextLoad) => {
  const loaded = await nextLoad(url, context);
  if (!url.endsWith(`/${planted.file}`)) return loaded;
  const source = String(loaded.source);
  if (!source.includes(planted.from)) throw new Error(`${planted.file} no longer has the line to plant a fault in.`);
  return { ...loaded, source: source.replace(planted.from, planted.to) };
};
