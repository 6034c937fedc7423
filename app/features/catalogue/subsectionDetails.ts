import type { Subsection } from '@forepeak/domain/catalogue/types';
import { formatCount } from '@forepeak/domain/counts';

/** Returns a subsection's code range and item count, as shown below its name. */
export function listSubsectionDetails({ id, lastCode, itemCount }: Subsection): string[] {
  return [id === lastCode ? id : `${id}–${lastCode}`, formatCount(itemCount, 'item')];
}
