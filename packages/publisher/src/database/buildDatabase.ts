import Database from 'better-sqlite3';

import {
  ANNOTATION_COLUMNS_SQL,
  ANNOTATION_FIELDS,
  ANNOTATION_TABLES,
  FORM_COLUMNS_SQL,
  FORM_TABLE,
} from '@forepeak/domain/catalogue/optionalTables';
import { CATALOGUE_APPLICATION_ID, CATALOGUE_SCHEMA_SQL } from '@forepeak/domain/catalogue/schema';
import type { CatalogueContent, Item } from '@forepeak/domain/catalogue/types';
import { PAGE_SIZE_BYTES } from '@forepeak/domain/patch/cellPointers';
import { CATALOGUE_SCHEMA_VERSION } from '@forepeak/domain/release';

import { writeSearchIndex } from './searchIndex';

function writeHierarchy(database: Database.Database, content: CatalogueContent): void {
  const insertCategory = database.prepare('INSERT INTO categories VALUES (?, ?, ?, ?, ?)');
  for (const { id, name, sortOrder, sectionCount, itemCount } of content.categories) {
    insertCategory.run(id, name, sortOrder, sectionCount, itemCount);
  }
  const insertSection = database.prepare('INSERT INTO sections VALUES (?, ?, ?, ?, ?)');
  for (const { id, categoryId, name, subsectionCount, itemCount } of content.sections) {
    insertSection.run(id, categoryId, name, subsectionCount, itemCount);
  }
  const insertSubsection = database.prepare('INSERT INTO subsections VALUES (?, ?, ?, ?)');
  for (const { id, lastCode, name, itemCount } of content.subsections) {
    insertSubsection.run(Number(id), Number(lastCode), name, itemCount);
  }
}

/**
 * A description's id is the first code that has it. A sequence number would change in every later
 * row when one description is added, which makes a patch large.
 */
function writeItems(database: Database.Database, items: Item[]): void {
  const insertDescription = database.prepare('INSERT INTO descriptions VALUES (?, ?)');
  const insertItem = database.prepare('INSERT INTO items VALUES (?, ?, ?, ?, ?)');
  const descriptionIds = new Map<string, number>();
  for (const { code, name, unit, imageKeys, description } of items) {
    let descriptionId = descriptionIds.get(description);
    if (descriptionId === undefined) {
      descriptionId = Number(code);
      descriptionIds.set(description, descriptionId);
      insertDescription.run(descriptionId, description);
    }
    insertItem.run(Number(code), unit, JSON.stringify(imageKeys), descriptionId, name);
  }
}

/** Creates only the tables that have rows, so a catalogue without any is no larger for them. */
function writeOptionalTables(database: Database.Database, { items, form }: CatalogueContent): void {
  for (const field of ANNOTATION_FIELDS) {
    const annotatedItems = items.filter(item => item[field]);
    if (annotatedItems.length === 0) continue;
    database.exec(`CREATE TABLE ${ANNOTATION_TABLES[field]} ${ANNOTATION_COLUMNS_SQL}`);
    const insertText = database.prepare(`INSERT INTO ${ANNOTATION_TABLES[field]} VALUES (?, ?)`);
    for (const item of annotatedItems) insertText.run(Number(item.code), item[field]);
  }
  if (form) {
    database.exec(`CREATE TABLE ${FORM_TABLE} ${FORM_COLUMNS_SQL}`);
    database.prepare(`INSERT INTO ${FORM_TABLE} VALUES (?, ?)`).run(form.fileName, form.bytes);
  }
}

/** Returns the bytes of a catalogue database. The same `content` gives the same bytes. */
export function buildDatabase(content: CatalogueContent): Buffer {
  // An empty name gives a temporary database. Unlike `:memory:`, it spills to disk when it is large.
  const database = new Database('');
  try {
    database.pragma(`page_size = ${PAGE_SIZE_BYTES}`);
    // Zeroes the unused space in each page, which otherwise holds stale rows.
    database.pragma('secure_delete = ON');
    database.pragma(`application_id = ${CATALOGUE_APPLICATION_ID}`);
    database.pragma(`user_version = ${CATALOGUE_SCHEMA_VERSION}`);
    database.exec(CATALOGUE_SCHEMA_SQL);
    database.transaction(() => {
      database.prepare('INSERT INTO info VALUES (?, ?)').run(content.items.length, content.notice);
      writeHierarchy(database, content);
      writeItems(database, content.items);
      writeSearchIndex(database, content.items);
      writeOptionalTables(database, content);
    })();
    // Drops free pages and makes each table contiguous, which also compresses better.
    database.exec('VACUUM');
    return database.serialize();
  } finally {
    database.close();
  }
}
