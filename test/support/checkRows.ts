import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import { checkRequisition } from '@forepeak/domain/check/report';
import type { CheckReport } from '@forepeak/domain/check/types';

import { ONIONS, TEST_ITEMS } from '@test/factories/items';
import { createInMemoryCatalogueDb } from '@test/fakes/inMemoryCatalogueDb';

import { readRequisitionText } from './readRequisition';

const PACKED_AND_COLOURED_ITEMS = [
  { code: '190310', name: 'Deck socks', unit: 'DOZ' },
  { code: '210910', name: 'Hawser 48MMX220MTR', unit: 'C/L' },
  { code: '250110', name: 'Deck paint, 5 ltr', unit: 'CAN' },
  { code: '250120', name: 'Thinner, 500 ml x 12 btl', unit: 'BOX' },
  { code: '310810', name: 'Hard hat, white', unit: 'PCS' },
  { code: '310811', name: 'Hard hat, blue', unit: 'PCS' },
  { code: '310820', name: 'Chin strap for hard hat', unit: 'PCS' },
  { code: '310830', name: 'Face shield', unit: 'PCS' },
  { code: '310831', name: 'Face shield, tinted', unit: 'PCS' },
  { code: '690910', name: "Split pins 3MM 100'S", unit: 'PKT' },
].map(fields => ({ ...ONIONS, ...fields }));

let catalogue: Promise<CatalogueDb> | undefined;

/** Returns one read-only catalogue for all tests of a file. */
export function getCheckCatalogue(): Promise<CatalogueDb> {
  catalogue ??= createInMemoryCatalogueDb([...TEST_ITEMS, ...PACKED_AND_COLOURED_ITEMS]);
  return catalogue;
}

export async function checkRows(...rows: string[]): Promise<CheckReport> {
  return checkRequisition(readRequisitionText(rows.join('\n')), await getCheckCatalogue());
}
