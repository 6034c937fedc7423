import { TERM_PUNCTUATION } from '../search/indexFormat';

/** The database's `PRAGMA application_id`: "FPK1" in ASCII. */
export const CATALOGUE_APPLICATION_ID = 0x46504b31;

/** Every released app must open this, so add only optional tables and further index terms. */
export const CATALOGUE_SCHEMA_SQL = `
CREATE TABLE info (item_count INTEGER NOT NULL, notice TEXT);

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  section_count INTEGER NOT NULL,
  item_count INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE sections (
  id TEXT PRIMARY KEY,
  category_id TEXT NOT NULL,
  name TEXT NOT NULL,
  subsection_count INTEGER NOT NULL,
  item_count INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE subsections (
  first_code INTEGER PRIMARY KEY,
  last_code INTEGER NOT NULL,
  name TEXT NOT NULL,
  item_count INTEGER NOT NULL
);

CREATE TABLE descriptions (id INTEGER PRIMARY KEY, text TEXT NOT NULL);

CREATE TABLE items (
  code INTEGER PRIMARY KEY,
  unit TEXT NOT NULL,
  image_keys TEXT NOT NULL,
  description_id INTEGER NOT NULL,
  name TEXT NOT NULL
);

CREATE TABLE terms (
  term TEXT PRIMARY KEY,
  item_count INTEGER,
  letter_mask INTEGER
) WITHOUT ROWID;

CREATE VIRTUAL TABLE item_search USING fts5(
  item_terms,
  content = '',
  detail = none,
  columnsize = 0,
  tokenize = 'ascii tokenchars ''${TERM_PUNCTUATION}'''
);`;
