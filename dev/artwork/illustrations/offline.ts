import { ACCENT, SILHOUETTE } from '../palette';
import { drawLattice, drawLight } from '../primitives/buildings';
import { drawPine, drawRidge } from '../primitives/nature';
import { createCirclePath, drawCircle, strokePath } from '../primitives/svg';
import type { Vignette } from './vignette';

export const offline: Vignette = {
  skyColors: ['#111B30', '#243655', '#566488', '#C79A9A'],
  drawLayers: (random) => [
    drawRidge(
      random,
      [
        [-74, 0],
        [-46, -22],
        [-10, -6],
        [44, -18],
        [76, 0],
      ],
      '#3A4668',
    ),
    drawRidge(
      random,
      [
        [-44, 5],
        [-14, -8],
        [14, -8],
        [48, 5],
      ],
      SILHOUETTE,
    ),
    drawPine(random, [-24, 0], 20, SILHOUETTE),
    drawPine(random, [27, 1], 16, SILHOUETTE),
  ],
  drawSubject: () => [
    drawLattice(
      [
        [11, -7],
        [8, -21],
        [5.5, -33],
        [3.3, -43],
        [1.5, -52],
      ],
      '#C9D8E6',
      1.1,
    ),
    drawLight([0, -56], 2.6, ACCENT),
    strokePath('M-10-66a14 14 0 0 0 0 20M10-66a14 14 0 0 1 0 20', ACCENT, 2.6),
    strokePath('M-18-73a24 24 0 0 0 0 34M18-73a24 24 0 0 1 0 34', ACCENT, 2.6, 0.3),
    drawCircle([52, -68], 14, '#182531'),
    strokePath(`${createCirclePath([52, -68], 14)}M47-73l10 10M57-73l-10 10`, ACCENT, 2),
  ],
};
