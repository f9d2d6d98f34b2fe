import { ACCENT } from '../palette';
import { drawRidge } from '../primitives/nature';
import { drawCircle, drawGlow, fillPath, strokePath, transformGroup } from '../primitives/svg';
import type { Vignette } from './vignette';

export const noAliases: Vignette = {
  skyColors: ['#141E42', '#34407A', '#96689A', '#FBB596'],
  drawLayers: (random) => [
    drawRidge(
      random,
      [
        [-72, 0],
        [-56, -15],
        [-20, -3],
        [30, -4],
        [58, -17],
        [74, 0],
      ],
      '#3C3F6E',
    ),
    drawGlow([0, 20], 34, ACCENT, 0.35, 4),
  ],
  drawSubject: () => [
    strokePath('M-60-31L-41-34.5M-80-18L-39-25.5M-56-13L-38-16.5', ACCENT, 2, 0.85),
    drawGlow([2, -34], 58, ACCENT, 0.3),
    transformGroup(
      { x: 2, y: -34, rotation: -10 },
      fillPath('M-30-22h60q4 0 4 4v36q0 4-4 4h-60q-4 0-4-4v-36q0-4 4-4z', {
        vertical: ['#C4E6F0', '#8FC5DC'],
      }),
      fillPath('M-33 21L0-5L33 21L30 22H-30z', '#B9E0EE'),
      fillPath('M-30-22h60q3 0 3.6 2.4L3 6q-3 2-6 0L-33.6-19.6Q-33-22-30-22z', '#F2FBFD'),
      drawCircle([0, 4], 9, '#12344A'),
      fillPath('M0-1.5L4.5 0V4Q4.5 8 0 10Q-4.5 8-4.5 4V0z', ACCENT),
    ),
  ],
};
