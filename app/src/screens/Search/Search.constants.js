export const PAGE = 20;
/** The most that the server gives. */
export const MOST_RESULTS = 100;
