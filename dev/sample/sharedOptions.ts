import { listSizes } from './sizeLists';

export const FASTENER_METALS = ['zinc plated', 'stainless A2', 'stainless A4', 'brass'];
export const FLANGE_RATINGS = ['JIS 5K', 'JIS 10K', 'JIS 16K', 'PN10', 'PN16', 'PN40', 'ANSI 150'];
export const INCH_THREADS = listSizes('#"', '1/4 5/16 3/8 7/16 1/2 9/16 5/8 3/4 7/8 1');
export const NOMINAL_BORES = listSizes('DN#', '15 20 25 32 40 50 65 80 100 125 150 200 250 300');
export const SCHEDULES = listSizes('Sch #', '10 40 80 160');
export const SECTION_METALS = [
  'mild steel',
  'galvanised',
  'stainless 304',
  'stainless 316',
  'aluminium',
];
export const SMALL_PIPE_THREADS = listSizes('#"', '1/4 3/8 1/2 3/4 1 1-1/4 1-1/2 2');
export const STRIKING_METALS = ['forged steel', 'non-sparking'];
export const THREAD_FORMS = ['BSPT', 'NPT'];
export const WELDED_METALS = ['carbon steel', 'galvanised', 'stainless 304', 'stainless 316'];
