import type { ItemAnnotations } from '@forepeak/domain/catalogue/types';

import type { SampleRow } from './types';

/** Traditional Chinese, by the start of the English name. */
const LOCAL_NAMES: Record<string, string> = {
  'Adjustable wrench': '活動扳手',
  Battery: '電池',
  Blanket: '毛毯',
  'Boiler suit': '連身工作服',
  'Bow shackle': '弓形卸扣',
  Bucket: '水桶',
  'Chemical gloves': '防化學手套',
  'Cotton rags': '棉質抹布',
  'Dee shackle': '直形卸扣',
  'Fire extinguisher': '滅火器',
  'Flat paint brush': '平頭油漆刷',
  'Fluorescent tube': '日光燈管',
  'Gland packing': '盤根',
  'Hexagon nut': '六角螺帽',
  Lifejacket: '救生衣',
  Rice: '白米',
  'Safety helmet': '安全帽',
  'Safety shoes': '安全鞋',
  'Toilet paper': '衛生紙',
  'Wire rope': '鋼絲繩',
  'Work gloves': '工作手套',
};

const WITHDRAWN_NAME = 'Gland packing, ramie';
const REPLACEMENT_NAME = 'Gland packing, aramid';

/** Adds what the office of an invented fleet would: local names, warnings and replacements. */
export function annotateRows(rows: SampleRow[]): (SampleRow & ItemAnnotations)[] {
  const codesByName = new Map(rows.map(row => [row.name, row.code]));
  return rows.map(row => {
    const productName = row.name.split(', ')[0] ?? '';
    const annotations: ItemAnnotations = { localName: LOCAL_NAMES[productName] };
    if (productName === 'Fluorescent tube')
      annotations.warning = 'Contains mercury: land used tubes ashore';
    if (row.name.startsWith(WITHDRAWN_NAME)) {
      annotations.warning = 'Do not order: not approved for our pumps';
      annotations.replacedBy = codesByName.get(row.name.replace(WITHDRAWN_NAME, REPLACEMENT_NAME));
    }
    return { ...row, ...annotations };
  });
}
