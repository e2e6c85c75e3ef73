export { foldText } from './fold.js';
export { hasPhrases } from './matches.js';
export { hasFilters, parseQuery, passesFilters } from './query.js';
export { rankNotes } from './rank.js';
export { searchNotes } from './results.js';
export { highlightsIn, snippetOf } from './snippet.js';
export { countTerms, countTermsInSteps, TERMS_VERSION, termsOf } from './terms.js';
