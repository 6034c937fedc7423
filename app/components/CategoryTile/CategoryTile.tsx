import type { ReactNode } from 'react';

import { IconTile, type IconTileProps } from '@app/components/IconTile/IconTile';

const CATEGORY_TILES: Record<string, IconTileProps> = {
  '00': { icon: 'food-apple', color: 'green' },
  '10': { icon: 'storefront', color: 'orange' },
  '11': { icon: 'basketball', color: 'pink' },
  '15': { icon: 'bed', color: 'indigo' },
  '17': { icon: 'silverware-fork-knife', color: 'teal' },
  '19': { icon: 'tshirt-crew', color: 'blue' },
  '21': { icon: 'lasso', color: 'brown' },
  '23': { icon: 'anchor', color: 'navy' },
  '25': { icon: 'format-color-fill', color: 'red' },
  '27': { icon: 'format-paint', color: 'orange' },
  '31': { icon: 'hard-hat', color: 'yellow' },
  '33': { icon: 'lifebuoy', color: 'red' },
  '35': { icon: 'pipe-disconnected', color: 'teal' },
  '37': { icon: 'compass', color: 'navy' },
  '39': { icon: 'medical-bag', color: 'green' },
  '45': { icon: 'barrel', color: 'brown' },
  '47': { icon: 'pencil', color: 'indigo' },
  '49': { icon: 'lock', color: 'gray' },
  '51': { icon: 'broom', color: 'yellow' },
  '53': { icon: 'shower-head', color: 'blue' },
  '55': { icon: 'spray-bottle', color: 'teal' },
  '59': { icon: 'saw-blade', color: 'orange' },
  '61': { icon: 'wrench', color: 'blue' },
  '63': { icon: 'hand-saw', color: 'red' },
  '65': { icon: 'ruler-square', color: 'green' },
  '67': { icon: 'layers-triple', color: 'gray' },
  '69': { icon: 'nut', color: 'indigo' },
  '71': { icon: 'cylinder', color: 'brown' },
  '73': { icon: 'pipe', color: 'teal' },
  '75': { icon: 'pipe-valve', color: 'navy' },
  '77': { icon: 'circle-double', color: 'gray' },
  '79': { icon: 'lightning-bolt', color: 'yellow' },
  '81': { icon: 'circle-multiple-outline', color: 'pink' },
  '85': { icon: 'fire', color: 'orange' },
  '87': { icon: 'engine', color: 'green' },
};

const OTHER_CATEGORY_TILE: IconTileProps = { icon: 'package-variant-closed', color: 'gray' };

export function CategoryTile({ categoryId }: { categoryId: string }): ReactNode {
  return <IconTile {...(CATEGORY_TILES[categoryId] ?? OTHER_CATEGORY_TILE)} />;
}
