import { GLYPHS, messageOf, WORDS } from '../../../modules';

/*
 * `device` is the last answer of the device's index, when its results are the ones shown. `server` is given in the
 * semantic mode: `{ online, loading, data, error, status }`.
 */

/** Why results are missing or are not of the chosen kind, as `{ icon, text, busy? }`, or undefined. */
export const problemOf = ({ device, server }) => {
  if (server) {
    const { data, error, loading: busy, online, status } = server;
    if (!online || error?.code === 'offline') return { icon: GLYPHS.offline, text: WORDS.search.offline };
    if (error) return { busy, icon: GLYPHS.alert, text: messageOf(error) };
    if (status?.modelError && !data) return { busy, icon: GLYPHS.alert, text: status.modelError };
  }

  return (
    device?.error && { icon: GLYPHS.alert, text: WORDS.search.indexingStopped(device.pending, messageOf(device.error)) }
  );
};

/** How far the notes are from all being searchable, as `{ done, total, text }`, or undefined when they are. */
export const indexingOf = ({ device, server, summary }) => {
  const progress = (mode, pending, total) =>
    pending > 0 ? { done: Math.max(total - pending, 0), text: WORDS.search.indexing[mode](pending), total } : undefined;

  if (device && summary?.progress) return { ...summary.progress, text: WORDS.sync.downloading(summary.progress) };
  if (device) return device.error ? undefined : progress('keyword', device.pending, summary?.noteCount ?? 0);
  const { documents, modelError, semanticPending } = server?.status ?? {};

  return modelError ? undefined : progress('semantic', semanticPending, documents);
};
