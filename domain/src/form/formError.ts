/** A form that cannot be filled correctly. The message is for its author: the cause and the fix. */
export class FormError extends Error {
  override readonly name = 'FormError';
}

export function formatCellLocation(sheetName: string, address: string): string {
  return `Sheet "${sheetName}", ${/[: ]/.test(address) ? 'cells' : 'cell'} ${address}`;
}
