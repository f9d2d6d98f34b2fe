import { SILHOUETTE } from '../palette';
import { drawSailboat } from '../primitives/coast';
import { drawBirds, drawPalm, drawRidge, drawTreeLine } from '../primitives/nature';
import { drawSun } from '../primitives/sky';
import type { Scene } from '../scene';

export const regionOther: Scene = {
  skyColors: ['#071622', '#0C2C3E', '#1E5260', '#74807C', '#EC9C6C', '#FFCC7C'],
  cloudColor: '#FFAC78',
  sunX: 226,
  drawLayers: (random) => [
    drawSun([226, -20], 22),
    drawRidge(
      random,
      [
        [250, 0],
        [296, -44],
        [330, -84],
        [362, -58],
        [400, -70],
        [420, 0],
      ],
      { vertical: ['#6C6A7C', '#C48E7A'] },
    ),
    drawRidge(
      random,
      [
        [40, 0],
        [96, -48],
        [130, -30],
        [190, 0],
      ],
      { vertical: ['#866E7C', '#D4987A'] },
    ),
    drawRidge(
      random,
      [
        [296, 1],
        [344, -32],
        [400, -44],
        [420, 1],
      ],
      { vertical: ['#2E4454', '#3E4A5A'] },
    ),
    drawRidge(
      random,
      [
        [-20, 1],
        [-10, -20],
        [70, -12],
        [150, 1],
      ],
      SILHOUETTE,
      0.04,
    ),
    drawPalm(random, 34, 138, 30),
    drawPalm(random, 22, 92, -6),
    drawPalm(random, 78, 80, 32),
    drawTreeLine(random, 0, 64),
    drawBirds(random, [236, -104]),
    drawSailboat([280, 0], 0.6),
  ],
};
