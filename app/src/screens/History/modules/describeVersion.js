import { formatBytes, WORDS } from '../../../modules';

/** Who wrote a version, its size, and how it arrived if that was not through the app. */
export const describeVersion = ({ authorId, authorName, size, source }, user) =>
  [authorId === user.id ? WORDS.history.you : authorName, formatBytes(size), WORDS.history.sources[source]]
    .filter(Boolean)
    .join(' · ');
