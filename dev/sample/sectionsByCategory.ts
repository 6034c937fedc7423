import { BEARINGS_SECTIONS } from './categories/bearings';
import { METAL_STOCK_SECTIONS } from './categories/metalStock';
import { PACKING_AND_JOINTING_SECTIONS } from './categories/packingAndJointing';
import { PIPE_FITTINGS_SECTIONS } from './categories/pipeFittings';
import { PIPES_AND_TUBES_SECTIONS } from './categories/pipesAndTubes';
import { ROPE_AND_HAWSERS_SECTIONS } from './categories/ropeAndHawsers';
import { SCREWS_AND_NUTS_SECTIONS } from './categories/screwsAndNuts';
import { VALVES_SECTIONS } from './categories/valves';
import type { SectionDefinition } from './types';

export const SECTIONS_BY_CATEGORY: ReadonlyMap<string, SectionDefinition[]> = new Map([
  ['21', ROPE_AND_HAWSERS_SECTIONS],
  ['67', METAL_STOCK_SECTIONS],
  ['69', SCREWS_AND_NUTS_SECTIONS],
  ['71', PIPES_AND_TUBES_SECTIONS],
  ['73', PIPE_FITTINGS_SECTIONS],
  ['75', VALVES_SECTIONS],
  ['77', BEARINGS_SECTIONS],
  ['81', PACKING_AND_JOINTING_SECTIONS],
]);
