import { ACCENT, SILHOUETTE, WARM_LIGHT } from '../palette';
import { drawLight } from '../primitives/buildings';
import { drawCabin } from '../primitives/coast';
import { drawForest, drawRidge } from '../primitives/nature';
import { drawSeries, strokePath } from '../primitives/svg';
import type { Vignette } from './vignette';

export const noTrustedNetworks: Vignette = {
  skyColors: ['#0C2030', '#164258', '#3F7884', '#E9C694'],
  drawLayers: (random) => [
    drawRidge(
      random,
      [
        [-74, 0],
        [-50, -24],
        [0, -8],
        [52, -28],
        [76, 0],
      ],
      '#2F5A6A',
    ),
    drawForest(random, [-68, 38], [-34, 22], '#10232E'),
    drawForest(random, [36, 22], [68, 40], '#10232E'),
    drawRidge(
      random,
      [
        [-70, 4],
        [-40, -2],
        [40, -2],
        [70, 4],
      ],
      SILHOUETTE,
      0.02,
    ),
    drawSeries(6, (index) =>
      strokePath(
        `M${-16 + index + random(-3, 3)} ${8 + index * 4}h${24 - index * 3}`,
        WARM_LIGHT,
        1,
        0.7 - index * 0.1,
      ),
    ),
  ],
  drawSubject: () => [
    drawCabin([-3, 0], 0.95, '#5C4A52'),
    drawLight([0, -48], 2.2, ACCENT),
    strokePath('M-8-55a11.5 11.5 0 0 1 16 0', ACCENT, 3),
    strokePath('M-15-62a21.5 21.5 0 0 1 30 0', ACCENT, 3, 0.7),
    strokePath('M-22-69a31.5 31.5 0 0 1 44 0', ACCENT, 3, 0.35),
  ],
};
