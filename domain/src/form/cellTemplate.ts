import type { Element } from 'domhandler';

import { FORM_FIELDS, formatPlaceholders, type FormField } from './fields';
import { FormError } from './formError';
import { findChild, getText, listChildren } from './xml';

/** A stretch of a cell's text in one font. */
export interface TemplateRun {
  /** The `rPr` element. Undefined if the run has the font of its cell. */
  font: Element | undefined;
  segments: (string | { field: FormField })[];
}

/** The text of a cell that has placeholders. */
export interface CellTemplate {
  runs: TemplateRun[];
  fields: FormField[];
  /** Set if the cell holds one placeholder and nothing else, so that it can be a number or a date. */
  soleField: FormField | undefined;
}

const PLACEHOLDER = /\{\{([^{}]*)\}\}/g;

function parseField(name: string, location: string): FormField {
  const field = FORM_FIELDS.find(candidate => candidate === name.trim());
  if (field) return field;
  throw new FormError(
    `${location}: {{${name}}} is not a known placeholder. Use one of ${formatPlaceholders(FORM_FIELDS)}.`,
  );
}

/** `subject` names what holds `text`, for the error message. */
export function assertNoPlaceholder(text: string, location: string, subject: string): void {
  const [placeholder] = text.match(PLACEHOLDER) ?? [];
  if (!placeholder) return;
  throw new FormError(
    `${location}: ${placeholder} is in ${subject}, where it cannot be filled. Type it in an ordinary cell.`,
  );
}

/**
 * Parses an `si` or `is` element, and returns null if it has no placeholder. A placeholder that
 * spans several runs belongs to the first of them.
 */
export function parseCellTemplate(richText: Element, location: string): CellTemplate | null {
  const sourceRuns = [richText, ...listChildren(richText, 'r')]
    .map(run => ({ font: findChild(run, 'rPr'), text: getText(findChild(run, 't')) }))
    .filter(run => run.text !== '');
  const text = sourceRuns.map(run => run.text).join('');
  const literalText = text.replace(PLACEHOLDER, '');
  if (/\{\{|\}\}/.test(literalText)) {
    throw new FormError(`${location}: a placeholder in "${text}" lacks its {{ or its }}.`);
  }
  const placeholders = [...text.matchAll(PLACEHOLDER)].map(match => ({
    field: parseField(match[1] ?? '', location),
    start: match.index,
    end: match.index + match[0].length,
  }));
  if (placeholders.length === 0) return null;

  let offset = 0;
  let runEnd = 0;
  const runs = sourceRuns.map(({ font, text: runText }) => {
    runEnd += runText.length;
    const segments: TemplateRun['segments'] = [];
    for (const { field, start, end } of placeholders) {
      if (start < offset || start >= runEnd) continue;
      segments.push(text.slice(offset, start), { field });
      offset = end;
    }
    segments.push(text.slice(offset, runEnd));
    offset = Math.max(offset, runEnd);
    return { font, segments: segments.filter(segment => segment !== '') };
  });
  const fields = placeholders.map(({ field }) => field);
  const isSoleField = fields.length === 1 && literalText.trim() === '';
  return { runs, fields, soleField: isSoleField ? fields[0] : undefined };
}
