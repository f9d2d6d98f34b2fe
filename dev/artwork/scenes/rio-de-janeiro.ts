import { WARM_LIGHT } from '../palette';
import { drawLight, drawQuay, drawSkyline } from '../primitives/buildings';
import { drawPalm, drawRidge } from '../primitives/nature';
import type { Random } from '../primitives/random';
import { drawSun } from '../primitives/sky';
import {
  drawCircle,
  drawGlow,
  drawRect,
  drawSeries,
  fillPath,
  type Paint,
  type Point,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import type { Scene } from '../scene';

function drawChristTheRedeemer([x, y]: Point): string {
  const soapstone: Paint = { vertical: ['#FFFFFF', '#C4D8E0'] };
  return transformGroup(
    { x, y },
    drawGlow([0, -28], 48, '#D6F2FF', 0.35),
    fillPath('M-8 4V0H-4.5V-6H4.5V0H8V4z', '#64788E'),
    fillPath(
      'M-4.6-6L-4-30L-6-32.5L-16-34L-17-36L-21-37V-38.4L-4-39L-1.6-40.4H1.6L4-39L21-38.4V-37L17-36L16-34L6-32.5L4-30L4.6-6z',
      soapstone,
    ),
    drawCircle([0, -42.6], 2.5, '#FFFFFF'),
    strokePath('M-3-37L3-25M-1.5-26V-7M1.8-22V-7', '#8CA4B8', 0.5),
  );
}

function drawCableCar(): string {
  return [
    strokePath('M232-54Q276-66 314-119', '#141E30', 0.6),
    strokePath('M277-78v5', '#141E30', 0.7),
    strokePath('M275-71.5h4', '#141E30', 5),
    drawLight([277, -71.5], 1.2),
    drawLight([232, -54]),
    drawLight([315, -120], 1.1),
  ].join('');
}

function drawHillsideLights(random: Random): string {
  return drawSeries(230, () => {
    const x = random(0, 190);
    const y = -14 - random() ** 1.6 * (54 - Math.abs(x - 60) * 0.36);
    return drawRect([x, y, 1.1, 1.1], WARM_LIGHT, random(0.3, 1));
  });
}

export const rioDeJaneiro: Scene = {
  skyColors: ['#081424', '#0E2A44', '#27506A', '#8A7480', '#F28E5E', '#FFCE70'],
  cloudColor: '#FFA066',
  sunX: 200,
  drawLayers: (random) => [
    drawSun([196, -50], 14),
    drawRidge(
      random,
      [
        [100, 0],
        [160, -56],
        [204, -36],
        [290, -44],
        [400, -58],
        [420, 0],
      ],
      { vertical: ['#9A6878', '#E09878'] },
    ),
    fillPath(
      'M186 0C206-16 212-54 232-54S256-30 274-32C286-52 290-120 315-120C340-120 346-60 362-28Q372-10 400-6V0z',
      { vertical: ['#3E3E5C', '#24324A'] },
    ),
    fillPath('M274-32C286-52 290-120 315-120C298-108 302-60 286-24z', {
      vertical: ['#FFA87880', '#FFA87800'],
    }),
    drawCableCar(),
    drawRidge(
      random,
      [
        [-30, 1],
        [-10, -70],
        [36, -98],
        [66, -138],
        [76, -147],
        [88, -146],
        [97, -124],
        [108, -80],
        [146, -46],
        [206, 1],
      ],
      { vertical: ['#24404E', '#142636'] },
      0.06,
    ),
    drawChristTheRedeemer([81, -148]),
    drawRidge(
      random,
      [
        [-20, 1],
        [-10, -50],
        [50, -70],
        [120, -38],
        [200, 1],
      ],
      '#112430',
    ),
    drawHillsideLights(random),
    drawSkyline(random, { paint: '#2C344E', maxHeight: 24, endX: 300, litRatio: 0.4 }),
    drawPalm(random, 372, 58, -8),
    drawPalm(random, 382, 38, 4),
    drawQuay(random),
  ],
};
