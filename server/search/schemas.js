import { LIMITS } from '../../core/limits.js';
import { array, integer, number, object, string } from '../schemas.js';

const range = { ...array(integer), minItems: 2, maxItems: 2 };

export const SearchRequest = object(
  { vaultId: string, query: string },
  { limit: { ...integer, minimum: 1, maximum: LIMITS.searchResults } },
);

export const SearchResults = array(
  object({
    docId: string,
    title: string,
    path: string,
    snippet: string,
    score: number,
    highlights: array(range),
    passage: range,
  }),
);
