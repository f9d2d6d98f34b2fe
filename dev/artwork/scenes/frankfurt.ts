import { SILHOUETTE, WARM_LIGHT } from '../palette';
import {
  drawArcade,
  drawBeacon,
  drawFacade,
  drawLight,
  drawQuay,
  drawSkyline,
  drawWindows,
} from '../primitives/buildings';
import { drawTreeLine } from '../primitives/nature';
import type { Random } from '../primitives/random';
import {
  drawGlow,
  drawRect,
  drawSeries,
  fillPath,
  mirrorGroup,
  type Paint,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import type { Scene } from '../scene';

const GLASS: Paint = { vertical: ['#3C5A7A', '#1B2E48'] };

function drawMesseturm(random: Random, x: number): string {
  return transformGroup(
    { x },
    drawFacade(random, 'M-14 0V-112H-11.5V-128H11.5V-112H14V0z', [-14, -128, 28, 128], {
      vertical: ['#6E5468', '#32304A'],
    }),
    drawGlow([0, -137], 24, WARM_LIGHT, 0.35),
    fillPath('M-10.5-129L0-151L10.5-129z', '#8A6A70'),
    strokePath(
      'M-10.5-129L0-151L10.5-129zM-7-136H7M-3.5-143H3.5M-13-112L0-122L13-112',
      WARM_LIGHT,
      1,
    ),
    drawBeacon([0, -152]),
  );
}

function drawCommerzbankTower(random: Random, x: number): string {
  const floodlight: Paint = { vertical: ['#FFE680', '#E0B040', '#E0B04000'] };
  return transformGroup(
    { x },
    drawGlow([0, -148], 40, '#FFD75A', 0.3),
    drawFacade(
      random,
      'M-19 0V-132H-11V-146H-3V-166H6V-152H13V-138H19V0z',
      [-19, -140, 38, 140],
      GLASS,
    ),
    fillPath('M-19-108V-132H-11V-146H-3V-166H6V-152H13V-138H19V-108H13V-132H-13V-108z', floodlight),
    ...[-110, -72].map((y) => drawRect([-8, y, 16, 10], floodlight, 0.8)),
    strokePath('M2-166V-200', '#EBD9C4', 1),
    drawBeacon([2, -200]),
  );
}

function drawMainTower(random: Random, x: number): string {
  return transformGroup(
    { x },
    drawFacade(random, 'M-18 0V-112H0V0z', [-18, -112, 18, 112], '#24354F'),
    fillPath('M-7 0V-130Q4-135 15-130V0z', { horizontal: ['#8FB0C0', '#3E6486', '#1E3452'] }),
    drawWindows(random, [-7, -130, 22, 130], 0.22),
    drawSeries(6, (index) =>
      drawRect([3.2, -138 - index * 5.5, 1.6, 5.5], index % 2 ? '#F4E8E4' : '#F0605C'),
    ),
  );
}

function drawCathedral(x: number): string {
  const sandstone: Paint = { vertical: ['#FFC48E', '#DE845E', '#7A4444'] };
  return transformGroup(
    { x },
    fillPath('M8 0V-38H40L48-24V0z', '#2A2C42'),
    fillPath(
      'M-11 0V-54L-9.5-66L-8-54H-7V-78L-5.5-86Q-4-92-1.5-94L0-110L1.5-94Q4-92 5.5-86L7-78V-54H8L9.5-66L11-54V0z',
      sandstone,
    ),
    drawArcade([-6, -78, 12, 18], 2, '#5C3038'),
    drawArcade([-6, -50, 12, 20], 1, '#5C3038'),
  );
}

function drawIronFootbridge(): string {
  return drawSeries(3, (index) =>
    transformGroup(
      { x: 65 + index * 130 },
      mirrorGroup(
        strokePath('M0-38Q22-18 65-18M0-12H65', '#6FB8A8', 1.5),
        strokePath('M0-38V-12L11-29.5V-12L23-24V-12L36-20.5V-12L50-18.5V-12L65-18', '#559488', 0.8),
        drawRect([0, -11, 65, 2.5], SILHOUETTE),
        drawRect([0, -10, 6, 10], '#8A5448'),
        drawLight([36, -12]),
      ),
      drawLight([0, -39], 1.2),
    ),
  );
}

export const frankfurt: Scene = {
  skyColors: ['#06141E', '#0B2636', '#17485A', '#457A80', '#B4AE8A', '#FAD48E'],
  cloudColor: '#F4C690',
  sunX: 270,
  drawLayers: (random) => [
    drawSkyline(random, {
      paint: { vertical: ['#4F7684', '#8C9A8E'] },
      maxHeight: 74,
      litRatio: 0.04,
    }),
    drawSkyline(random, {
      paint: { vertical: ['#2C4C64', '#3E5C6C'] },
      maxHeight: 108,
      startX: 14,
      endX: 280,
    }),
    drawMesseturm(random, 60),
    drawMainTower(random, 132),
    drawCommerzbankTower(random, 204),
    drawSkyline(random, { paint: '#13233A', maxHeight: 54, endX: 290 }),
    drawCathedral(304),
    drawTreeLine(random, 0, 392),
    drawQuay(random),
    drawIronFootbridge(),
  ],
};
