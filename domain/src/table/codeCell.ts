import { formatCode, normalizeCodeText, parseCode } from '../codes';

export interface CodeReading {
  code: string | null;
  /** True if `code` has leading zeros that the cell lacks. */
  hasRestoredZeros: boolean;
}

/** `'000101` and `="000101"`, which keep a spreadsheet from dropping the zeros. */
const TEXT_MARKERS = /^'|^="|"$/g;
/** A code that a spreadsheet formatted as a number: `232,908` or `232908.00`. */
const FORMATTED_INTEGER = /^(\d{3,6}|\d{1,3}[,.' ’]\d{3})(?:[.,]00?)?$/;
/** Only group 00 starts with a zero, so five digits are a typing error. */
const CODE_WITHOUT_ZEROS = /^[1-9]\d{2,3}$/;

export function readCodeCell(text: string): CodeReading {
  if (/^\d{6}$/.test(text)) return { code: text, hasRestoredZeros: false };

  const unmarkedText = text.replace(TEXT_MARKERS, '');
  const codeText = normalizeCodeText(unmarkedText);
  const digits = FORMATTED_INTEGER.exec(codeText)?.[1]?.replace(/\D/g, '');
  if (digits !== undefined && CODE_WITHOUT_ZEROS.test(digits)) {
    return { code: formatCode(Number(digits)), hasRestoredZeros: true };
  }
  return { code: parseCode(digits ?? codeText), hasRestoredZeros: false };
}
