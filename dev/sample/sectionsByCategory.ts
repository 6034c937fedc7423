import { BEARINGS_SECTIONS } from './categories/bearings';
import { BOLTS_AND_SCREWS_SECTIONS } from './categories/boltsAndScrews';
import { BRUSHES_AND_MATS_SECTIONS } from './categories/brushesAndMats';
import { CLEANING_SECTIONS } from './categories/cleaning';
import { CLOTH_AND_LINEN_SECTIONS } from './categories/clothAndLinen';
import { CLOTHING_SECTIONS } from './categories/clothing';
import { CUTTING_TOOLS_SECTIONS } from './categories/cuttingTools';
import { DRY_PROVISIONS_SECTIONS } from './categories/dryProvisions';
import { ELECTRICAL_SECTIONS } from './categories/electrical';
import { FRESH_PROVISIONS_SECTIONS } from './categories/freshProvisions';
import { GALLEY_SECTIONS } from './categories/galley';
import { HARDWARE_SECTIONS } from './categories/hardware';
import { HOSE_AND_COUPLINGS_SECTIONS } from './categories/hoseAndCouplings';
import { LAVATORY_SECTIONS } from './categories/lavatory';
import { MACHINERY_SECTIONS } from './categories/machinery';
import { MARINE_PAINT_SECTIONS } from './categories/marinePaint';
import { MEASURING_TOOLS_SECTIONS } from './categories/measuringTools';
import { MEDICINE_SECTIONS } from './categories/medicine';
import { METAL_STOCK_SECTIONS } from './categories/metalStock';
import { NAUTICAL_EQUIPMENT_SECTIONS } from './categories/nauticalEquipment';
import { NUTS_AND_WASHERS_SECTIONS } from './categories/nutsAndWashers';
import { PACKING_AND_JOINTING_SECTIONS } from './categories/packingAndJointing';
import { PAINTING_EQUIPMENT_SECTIONS } from './categories/paintingEquipment';
import { PETROLEUM_PRODUCTS_SECTIONS } from './categories/petroleumProducts';
import { PIPE_FITTINGS_SECTIONS } from './categories/pipeFittings';
import { PIPES_AND_TUBES_SECTIONS } from './categories/pipesAndTubes';
import { POWER_TOOLS_SECTIONS } from './categories/powerTools';
import { PROTECTIVE_GEAR_SECTIONS } from './categories/protectiveGear';
import { RIGGING_AND_DECK_SECTIONS } from './categories/riggingAndDeck';
import { ROPE_AND_HAWSERS_SECTIONS } from './categories/ropeAndHawsers';
import { SAFETY_EQUIPMENT_SECTIONS } from './categories/safetyEquipment';
import { SLOP_CHEST_SECTIONS } from './categories/slopChest';
import { SPANNERS_AND_DRIVERS_SECTIONS } from './categories/spannersAndDrivers';
import { STATIONERY_SECTIONS } from './categories/stationery';
import { VALVES_SECTIONS } from './categories/valves';
import { WELDING_SECTIONS } from './categories/welding';
import { WELFARE_SECTIONS } from './categories/welfare';
import { WORKSHOP_TOOLS_SECTIONS } from './categories/workshopTools';
import type { SectionDefinition } from './types';

export const SECTIONS_BY_CATEGORY: ReadonlyMap<string, SectionDefinition[]> = new Map([
  ['00', [...FRESH_PROVISIONS_SECTIONS, ...DRY_PROVISIONS_SECTIONS]],
  ['10', SLOP_CHEST_SECTIONS],
  ['11', WELFARE_SECTIONS],
  ['15', CLOTH_AND_LINEN_SECTIONS],
  ['17', GALLEY_SECTIONS],
  ['19', CLOTHING_SECTIONS],
  ['21', ROPE_AND_HAWSERS_SECTIONS],
  ['23', RIGGING_AND_DECK_SECTIONS],
  ['25', MARINE_PAINT_SECTIONS],
  ['27', PAINTING_EQUIPMENT_SECTIONS],
  ['31', PROTECTIVE_GEAR_SECTIONS],
  ['33', SAFETY_EQUIPMENT_SECTIONS],
  ['35', HOSE_AND_COUPLINGS_SECTIONS],
  ['37', NAUTICAL_EQUIPMENT_SECTIONS],
  ['39', MEDICINE_SECTIONS],
  ['45', PETROLEUM_PRODUCTS_SECTIONS],
  ['47', STATIONERY_SECTIONS],
  ['49', HARDWARE_SECTIONS],
  ['51', BRUSHES_AND_MATS_SECTIONS],
  ['53', LAVATORY_SECTIONS],
  ['55', CLEANING_SECTIONS],
  ['59', POWER_TOOLS_SECTIONS],
  ['61', [...SPANNERS_AND_DRIVERS_SECTIONS, ...WORKSHOP_TOOLS_SECTIONS]],
  ['63', CUTTING_TOOLS_SECTIONS],
  ['65', MEASURING_TOOLS_SECTIONS],
  ['67', METAL_STOCK_SECTIONS],
  ['69', [...BOLTS_AND_SCREWS_SECTIONS, ...NUTS_AND_WASHERS_SECTIONS]],
  ['71', PIPES_AND_TUBES_SECTIONS],
  ['73', PIPE_FITTINGS_SECTIONS],
  ['75', VALVES_SECTIONS],
  ['77', BEARINGS_SECTIONS],
  ['79', ELECTRICAL_SECTIONS],
  ['81', PACKING_AND_JOINTING_SECTIONS],
  ['85', WELDING_SECTIONS],
  ['87', MACHINERY_SECTIONS],
]);
