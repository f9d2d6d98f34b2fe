import { LAMP_GLOW, WARM_LIGHT, WHITE_LIGHT } from '../palette';
import { drawArcade, drawQuay } from '../primitives/buildings';
import { drawSailboat } from '../primitives/coast';
import { drawPeak, drawRidge, drawTreeLine } from '../primitives/nature';
import type { Random } from '../primitives/random';
import { drawCrescent } from '../primitives/sky';
import {
  drawCircle,
  drawGlow,
  drawRect,
  drawSeries,
  fillPath,
  type Point,
  transformGroup,
} from '../primitives/svg';
import type { Scene } from '../scene';

function drawHouse(random: Random, [x, y]: Point): string {
  return transformGroup(
    { x, y, scale: random(0.85, 1.15) },
    drawRect([-8, -12, 16, 22], { vertical: [random() < 0.5 ? '#C9988A' : '#8E7488', '#3A3452'] }),
    fillPath('M-10-11L-5-18H5L10-11z', '#5E3444'),
    drawSeries(3, (column) =>
      drawRect([-5.6 + column * 4.4, -8, 2.2, 3.6], random() < 0.65 ? WARM_LIGHT : '#2A2642'),
    ),
  );
}

function drawBellTower([x, y]: Point): string {
  return transformGroup(
    { x, y },
    drawGlow([0, -36], 40, LAMP_GLOW, 0.3),
    drawRect([-6.5, -52, 13, 60], { horizontal: ['#FFDCAC', '#A8807E'] }),
    fillPath('M-8-52L0-80L8-52z', '#4A2E44'),
    drawArcade([-5.5, -48, 11, 9], 2, '#4A2E44'),
    drawCircle([0, -31], 2.8, WHITE_LIGHT),
  );
}

export const regionEu: Scene = {
  skyColors: ['#0C1128', '#181F48', '#343A72', '#74649A', '#D6969E', '#FFD0A4'],
  cloudColor: '#FBB4A8',
  sunX: 110,
  drawLayers: (random) => [
    drawCrescent([78, -166], 9),
    drawPeak(random, {
      summit: [236, -136],
      halfWidth: 170,
      rockColors: ['#74689C', '#B88CA4'],
      snowRatio: 0.3,
    }),
    drawRidge(
      random,
      [
        [-20, 0],
        [-10, -92],
        [50, -62],
        [150, -8],
        [170, 0],
      ],
      { vertical: ['#565488', '#9A7A9C'] },
    ),
    drawRidge(
      random,
      [
        [150, 1],
        [240, -44],
        [320, -80],
        [400, -108],
        [420, 1],
      ],
      { vertical: ['#2E3460', '#1A2240'] },
      0.04,
    ),
    drawBellTower([286, -46]),
    drawSeries(4, (row) =>
      drawSeries(11 - (3 - row) * 2, (column) =>
        drawHouse(random, [384 - column * 19 + random(-3, 3), -52 + row * 15 + random(-3, 3)]),
      ),
    ),
    drawTreeLine(random, 158, 182),
    drawQuay(random, 150),
    drawSailboat([84, 0], 0.9),
  ],
};
