export const MAX_MATCH_COUNT = 200;

/** Characters of a query past this length are not searched. */
export const MAX_QUERY_LENGTH = 200;
