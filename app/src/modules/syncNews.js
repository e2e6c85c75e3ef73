import { GLYPHS } from './glyphs';
import { WORDS } from './wording';

// An ordinary save is sent within a moment, and should not make the screen jump.
const BACKLOG = 5;

/** Whether a vault's only complete copy may be on this device. */
export const isStranded = ({ state }) => state === 'lost' || state === 'deleted';

/** The one most pressing thing to say about sync, as `{ icon, text, urgent?, progress? }`, or undefined. */
export const syncNewsOf = ({ conflicts, status, vaults }) => {
  const stranded = vaults.find(isStranded);
  const progress = vaults.find((vault) => vault.state === 'downloading' && vault.progress)?.progress;

  if (status.storageError) return { icon: GLYPHS.alert, text: status.storageError.message, urgent: true };
  if (stranded) return { icon: GLYPHS.alert, text: WORDS.sync[stranded.state](stranded.name), urgent: true };
  if (!status.online)
    return { icon: GLYPHS.offline, text: WORDS.sync.offline(status.queued), urgent: status.queued > 0 };
  if (status.refused > 0) return { icon: GLYPHS.alert, text: WORDS.sync.refused(status.refused), urgent: true };
  if (status.error) return { icon: GLYPHS.alert, text: WORDS.sync.failing(status.queued) };
  if (progress) return { icon: GLYPHS.syncing, progress, text: WORDS.sync.downloading(progress) };
  if (conflicts.length > 0)
    return { icon: GLYPHS.conflict, text: WORDS.sync.conflicts(conflicts.length), urgent: true };
  if (status.queued >= BACKLOG) return { icon: GLYPHS.queued, text: WORDS.sync.sending(status.queued) };

  return undefined;
};

/** A vault's sync state in a word or two. */
export const syncStateOf = (vault) => {
  const { short } = WORDS.sync;

  if (isStranded(vault) || vault.refused > 0) return { icon: GLYPHS.alert, text: short.attention };
  if (vault.state === 'downloading') return { icon: GLYPHS.syncing, text: short.downloading };
  if (vault.queued > 0) return { icon: GLYPHS.queued, text: short.pending(vault.queued) };

  return { icon: GLYPHS.synced, text: short.synced(vault.lastSyncAt) };
};
