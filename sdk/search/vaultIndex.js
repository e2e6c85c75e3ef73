import { buildSegment, chooseMerge, mergeSegments } from './build.js';
import { BLOCKS, BrokenSegment, HEADS, originOfBlock, parseHead, removeSegment } from './segment.js';
import { viewSegments } from './view.js';

// Until then, blocks without a head may be a segment that another tab is still writing.
const ORPHAN_AGE_MS = 60 * 60_000;

const newestFirst = (a, b) => (a.updatedAt < b.updatedAt ? 1 : -Number(a.updatedAt > b.updatedAt));

/** Shares one run of `work` among the callers that come while it lasts. */
const shared = (work) => {
  let running;
  return () => (running ??= work().finally(() => (running = undefined)));
};

/**
 * The stored keyword index of one vault. Segments never change and are checked against the vault when used, so any
 * number of tabs can index and merge at once, and stopping at any point loses only the work in hand.
 */
export const createVaultIndex = ({ storage, vault, pace }) => {
  const tools = { storage, vault, pace };
  let segments;
  let current;
  let swept = false;

  const view = () => {
    if (current?.segments !== segments || current.revision !== vault.revision) {
      current = { segments, revision: vault.revision, ...viewSegments(storage, segments, vault) };
    }
    return current;
  };

  const replace = (old, segment) => {
    const ids = new Set([...old, segment].map((gone) => gone?.id));
    segments = [...segments.filter(({ id }) => !ids.has(id)), ...(segment ? [segment] : [])];
  };

  /** Takes in the stored segments that are new to this tab. */
  const readHeads = async () => {
    const known = new Set(segments?.map(({ id }) => HEADS + id));
    const keys = (await storage.keys(HEADS)).filter((key) => !known.has(key));
    const heads = (await storage.read(keys)).map((text, index) => parseHead(keys[index], text));
    await storage.remove(keys.filter((_, index) => !heads[index]));
    segments ??= [];
    heads.filter(Boolean).forEach((segment) => replace([], segment));
  };

  const load = shared(() => Promise.all([vault.load(), segments ?? readHeads()]));

  /** Runs `work(view, refresh)`, and again without any segment that turns out broken, whose notes then wait. */
  const withView = async (work) => {
    await load();
    for (;;) {
      try {
        return await work(view(), view);
      } catch (error) {
        if (!(error instanceof BrokenSegment)) throw error;
        replace([error.segment]);
        await removeSegment(storage, error.segment);
        await readHeads();
      }
    }
  };

  const indexSome = async ({ waiting }) => {
    const segment = waiting.length > 0 && (await buildSegment(tools, [...waiting].sort(newestFirst)));
    if (segment) replace([], segment);
    return Boolean(segment);
  };

  const mergeSome = async ({ parts }) => {
    const chosen = chooseMerge(parts);
    if (!chosen) return false;
    const old = chosen.map(({ segment }) => segment);
    replace(old, await mergeSegments(tools, chosen));
    for (const segment of old) await removeSegment(storage, segment);
    return true;
  };

  const removeOrphans = async () => {
    const keys = await storage.keys(BLOCKS);
    const whole = new Set(await storage.keys(HEADS));
    const isOrphan = ({ id, time }) => !whole.has(HEADS + id) && Math.abs(Date.now() - time) > ORPHAN_AGE_MS;
    await storage.remove(keys.filter((key) => isOrphan(originOfBlock(key))));
    swept = true;
  };

  return {
    withView,

    /** Indexes the notes that wait, newest first. */
    catchUp: shared(async () => {
      while (await withView(indexSome));
    }),

    /** Merges segments and frees room. It runs beside `catchUp`, so that a long merge never holds up a fresh note. */
    compact: shared(async () => {
      while (await withView(mergeSome));
      if (!swept) await removeOrphans();
    }),
  };
};
