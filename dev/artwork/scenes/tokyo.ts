import { SILHOUETTE, WARM_LIGHT, WHITE_LIGHT } from '../palette';
import {
  drawArcade,
  drawBeacon,
  drawLattice,
  drawQuay,
  drawSkyline,
} from '../primitives/buildings';
import { drawTreeCrown, roughenLine } from '../primitives/nature';
import type { Random } from '../primitives/random';
import {
  clipGroup,
  createPolygonPath,
  drawGlow,
  drawRect,
  drawSeries,
  fillPath,
  type Point,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import type { Scene } from '../scene';

const FUJI_OUTLINE =
  'M-200 0C-110-30-52-84-19-132L-11-134L-4-131L5-133L12-131L18-133C52-84 110-30 200 0z';

function drawMountFuji(random: Random, x: number): string {
  const snowline = Array.from({ length: 21 }, (_, index): Point => [
    -70 + index * 7,
    index % 2 ? random(-104, -95) : random(-90, -76),
  ]);
  return transformGroup(
    { x },
    fillPath(FUJI_OUTLINE, { vertical: ['#484282', '#60508E', '#B2729E'] }),
    clipGroup(
      FUJI_OUTLINE,
      fillPath(
        createPolygonPath([[-70, -140], ...roughenLine(random, snowline, 0.14, 2), [70, -140]]),
        { vertical: ['#FFEDEA', '#E0B4D2'] },
      ),
      drawRect([-200, -140, 230, 140], {
        horizontal: ['#2A286400', '#2A286430', '#2A286470', '#2A286460', '#2A286400'],
      }),
    ),
  );
}

function drawTokyoTower(x: number): string {
  const outline = 'M-32 0Q-9-50-3-150H3Q9-50 32 0H22Q0-44-22 0z';
  const levels: Point[] = [
    [20, -30],
    [15.5, -46],
    [12, -62],
    [9.5, -76],
    [7.6, -90],
    [6.2, -103],
    [5, -115],
    [4.2, -126],
    [3.6, -136],
    [3, -148],
  ];
  return transformGroup(
    { x },
    drawGlow([0, -80], 50, '#FF7A3C', 0.45, 0.45),
    fillPath(outline, { vertical: ['#F0602E', '#D9482A', '#FF8A3C'] }, 0.85),
    drawLattice(levels, '#FFD08A', 0.8),
    strokePath(outline, '#FFB060', 1),
    fillPath('M-13-88H13L11-77H-11zM-5.5-148H5.5V-141H-5.5z', WHITE_LIGHT),
    strokePath('M-11-84.5H11M-10-80.5H10M-4-144.5H4', '#9A5048', 0.9),
    drawSeries(5, (index) =>
      drawRect(
        [-1.6 + index * 0.25, -158 - index * 10, 3.2 - index * 0.5, 10],
        index % 2 ? WHITE_LIGHT : '#FF7A3C',
      ),
    ),
    drawBeacon([0, -199]),
  );
}

function drawPagoda(x: number): string {
  return transformGroup(
    { x },
    strokePath('M0-84V-112M-2.5-93h5M-2-97h4M-2-101h4M-1.5-105h3', '#E8B878', 1),
    drawSeries(5, (index) =>
      transformGroup(
        { y: -8 - index * 15.5, scale: 1 - index * 0.07 },
        drawRect([-12, -10, 24, 12], '#C24A40'),
        drawArcade([-10, -7.5, 20, 7], 3, WARM_LIGHT),
        fillPath('M-26-13Q-14-12-5-20H5Q14-12 26-13Q22-8 13-9H-13Q-22-8-26-13z', '#14162C'),
      ),
    ),
  );
}

function drawCherryTree(random: Random, x: number): string {
  const radius = random(7, 10);
  return (
    strokePath(`M${x} 0V-12`, SILHOUETTE, 1.4) +
    drawTreeCrown(random, [x, -14], radius, '#9C5488') +
    drawTreeCrown(random, [x + 1.5, -16.5], radius * 0.72, '#E896BC')
  );
}

export const tokyo: Scene = {
  skyColors: ['#0C0F2A', '#191C4A', '#383072', '#7E4C92', '#DE7C9E', '#FFBBA2'],
  cloudColor: '#FF9CB4',
  sunX: 250,
  drawLayers: (random) => [
    drawMountFuji(random, 150),
    drawSkyline(random, {
      paint: { vertical: ['#5A4884', '#7C5890'] },
      maxHeight: 50,
      litRatio: 0.1,
    }),
    drawSkyline(random, { paint: '#2C2C58', maxHeight: 84, startX: 240, endX: 410 }),
    drawSkyline(random, { paint: '#1D2044', maxHeight: 42, startX: 70 }),
    drawTokyoTower(298),
    drawSkyline(random, { paint: '#10152C', maxHeight: 20 }),
    drawPagoda(42),
    ...[4, 20, 66, 86, 108].map((x) => drawCherryTree(random, x)),
    drawQuay(random),
  ],
};
