import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { TILE_COLORS, type TileColorName, useThemeColors } from '@app/theme/colors';

const CONTAINER_STACKS: TileColorName[][] = [
  ['teal', 'orange'],
  ['red', 'blue', 'yellow'],
  ['indigo', 'green', 'orange'],
  ['yellow', 'teal'],
  ['blue'],
];

/** Returns the outline of a sea that spans the view box, with its surface at `y`. */
function getSeaPath(startX: number, y: number): string {
  return `M${startX} ${y}q15 -7 30 0${'t30 0'.repeat(25)}V140H${startX}z`;
}

/** Decorative. A narrow window crops the sides, and the ship stays in the middle. */
export function ShipIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={140}
      viewBox="0 0 720 140"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={720} height={140} fill={colors.primaryContainer} />
      <Circle cx={490} cy={38} r={16} fill={colors.onTile} opacity={0.85} />
      <Path d="M263 22h14l2 16h-18z" fill={TILE_COLORS.red} />
      <Path d="M252 36h46v11h-5v41h-36V47h-5z" fill={colors.onTile} />
      <Path
        d="M258 42h35M263 55h25M263 65h25M263 75h25"
        stroke={TILE_COLORS.navy}
        strokeWidth={3.5}
        strokeDasharray="5 4.6"
      />
      {CONTAINER_STACKS.flatMap((stack, stackIndex) =>
        stack.map((color, tierIndex) => (
          <Rect
            key={`${stackIndex}-${tierIndex}`}
            x={300 + stackIndex * 27}
            y={73 - tierIndex * 13}
            width={25.5}
            height={11.5}
            rx={1.5}
            fill={TILE_COLORS[color]}
          />
        )),
      )}
      <Path d="M455 77V56m-5 7h10" stroke={colors.primary} strokeWidth={2} strokeLinecap="round" />
      <Path d="M242 86h192l9 -10h39l-25 46H254z" fill={colors.primary} />
      <Circle cx={461} cy={87} r={2.5} fill={colors.primaryContainer} />
      <Path d={getSeaPath(-20, 113)} fill={TILE_COLORS.blue} opacity={0.55} />
      <Path d={getSeaPath(-45, 122)} fill={TILE_COLORS.navy} />
    </Svg>
  );
}
