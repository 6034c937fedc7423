import {
  type Department,
  DEPARTMENT_LABELS,
  DEPARTMENTS,
} from '@forepeak/domain/requisition/schema';

import type { IconTileProps } from '@app/components/IconTile/IconTile';

export const DEPARTMENT_OPTIONS = DEPARTMENTS.map(value => ({
  value,
  label: DEPARTMENT_LABELS[value],
}));

export const DEPARTMENT_TILES: Record<Department, IconTileProps> = {
  deck: { icon: 'anchor', color: 'navy' },
  engine: { icon: 'engine', color: 'orange' },
  galley: { icon: 'silverware-fork-knife', color: 'green' },
  cabin: { icon: 'bed', color: 'indigo' },
  other: { icon: 'clipboard-text', color: 'gray' },
};
