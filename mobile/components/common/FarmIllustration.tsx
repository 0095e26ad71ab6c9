import { colors, illustrationColors } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

const OUTLINE =
  'M118 2c52 0 96 14 136 28 36 13 58 42 58 80 0 58-66 90-152 90C70 200 6 168 6 102 6 40 52 2 118 2Z';

const FURROWS =
  'M128 118 0 150v14ZM138 118 22 200h26ZM148 118 84 200h24ZM172 118l40 82h24ZM182 118l90 82h26ZM192 118l128 46v-14Z';

const TREES = [
  { x: 44, y: 96, scale: 1 },
  { x: 80, y: 90, scale: 0.75 },
  { x: 276, y: 102, scale: 0.8 },
];

const FRUITS = [
  { cx: 119, cy: 142, fill: illustrationColors.orangeLight },
  { cx: 190, cy: 142, fill: illustrationColors.orange },
  { cx: 143, cy: 140, fill: illustrationColors.orange },
  { cx: 167, cy: 141, fill: illustrationColors.orangeLight },
  { cx: 131, cy: 124, fill: illustrationColors.orangeLight },
  { cx: 177, cy: 126, fill: illustrationColors.orangeLight },
  { cx: 154, cy: 119, fill: illustrationColors.orange },
];

/** A crate of fruit in an orchard, scaled to fit its parent. */
export function FarmIllustration(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 204" aria-hidden>
      <Defs>
        <ClipPath id="outline">
          <Path d={OUTLINE} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#outline)">
        <Rect width={320} height={204} fill={colors.successSurface} />
        <Circle cx={238} cy={60} r={26} fill={illustrationColors.yellow} />
        <Path d="M0 112c50-24 96-20 150-4s110 8 170-12v108H0Z" fill={illustrationColors.mint} />
        <Path d="M0 128c100-18 220-18 320 2v74H0Z" fill={colors.primary} />
        <Path d={FURROWS} fill={illustrationColors.forest} />
      </G>
      {TREES.map(({ x, y, scale }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Rect x={-2} y={10} width={4} height={20} fill={illustrationColors.indigo} />
          <Circle r={17} fill={illustrationColors.forest} />
          <Circle cx={-6} cy={-4} r={2.5} fill={illustrationColors.yellow} />
          <Circle cx={6} cy={4} r={2.5} fill={illustrationColors.yellow} />
        </G>
      ))}
      {FRUITS.map((fruit) => (
        <Circle key={fruit.cx} r={15} {...fruit} />
      ))}
      <Path d="M155 106c1-8 6-11 14-10-1 7-6 11-14 10Z" fill={colors.success} />
      <Rect x={97} y={144} width={116} height={58} rx={8} fill={illustrationColors.indigo} />
      <Rect x={136} y={155} width={38} height={9} rx={4.5} fill={colors.surfaceInverse} />
      <Path
        d="M107 177h96M107 189h96"
        stroke={illustrationColors.indigoLight}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
