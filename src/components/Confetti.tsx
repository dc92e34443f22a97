import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { range } from '../../domain/collections';
import { confettiColors } from '../theme/palette';

const STAR = 'M0 -6L1.8 -2.2L6 -1.7L2.9 1.2L3.7 5.4L0 3.3L-3.7 5.4L-2.9 1.2L-6 -1.7L-1.8 -2.2Z';
const DOT = 'M-2.5 0a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0Z';
const STRIP = 'M-3.5 -1.5h7a1.5 1.5 0 0 1 0 3h-7a1.5 1.5 0 0 1 0 -3Z';
const SHAPES = [STAR, DOT, STRIP, STRIP];

const PIECES = 110;
/** As in a sunflower, this angle spreads the pieces evenly without lining them up. */
const GOLDEN_ANGLE = 137.5;

/** A round burst of confetti, standing still. */
export function Confetti({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-160 -160 320 320">
      {range(PIECES).map((index) => (
        <Path
          key={index}
          d={SHAPES[index % SHAPES.length]}
          fill={confettiColors[index % confettiColors.length]}
          transform={`rotate(${index * GOLDEN_ANGLE}) translate(${20 + 134 * Math.sqrt(index / PIECES)} 0) rotate(${index * index})`}
        />
      ))}
    </Svg>
  );
}
