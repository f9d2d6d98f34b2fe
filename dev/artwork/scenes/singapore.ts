import { WARM_LIGHT, WHITE_LIGHT } from '../palette';
import { drawArcade, drawFacade, drawLight, drawQuay, drawSkyline } from '../primitives/buildings';
import { drawTreeCrown, drawTreeLine } from '../primitives/nature';
import { interpolate, type Random } from '../primitives/random';
import {
  drawCircle,
  drawGlow,
  drawSeries,
  fillPath,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import type { Scene } from '../scene';

function drawMarinaBaySands(random: Random, x: number): string {
  const drawHotelTower = (index: number) =>
    transformGroup(
      { x: -52 + index * 52 },
      fillPath('M-15-124C-13-70-16-36-29 0H-20Q-11-26-9-54V0H-5V-124z', {
        vertical: ['#D9D4E4', '#8484AC'],
      }),
      drawFacade(
        random,
        'M-10-124H16Q13-60 15 0H-9z',
        [-10, -124, 26, 124],
        { vertical: ['#2C4C74', '#172A48'] },
        0.42,
      ),
      strokePath('M-8-126H13', '#172A48', 3),
    );
  return transformGroup(
    { x },
    drawSeries(3, drawHotelTower),
    drawGlow([-10, -130], 110, '#8A9CFF', 0.3, 5),
    drawSeries(16, (_, ratio) =>
      drawTreeCrown(random, [interpolate(-58, 66, ratio), -138], random(1.5, 3.4), '#12303A'),
    ),
    fillPath('M-102-137H78Q78-128 66-126H-58Q-88-128-102-137z', {
      vertical: ['#EEE8F4', '#7C80B8'],
    }),
    drawSeries(22, (_, ratio) => drawLight([interpolate(-96, 74, ratio), -137.5], 0.5)),
  );
}

function drawArtScienceMuseum(x: number): string {
  const petals = [
    'M0-5Q-30-8-40-42L-28-46Q-20-22 2-16z',
    'M0-5Q26-8 34-28L24-32Q16-19-2-16z',
    'M-5-6Q-20-20-19-43L-7-44Q-6-24 5-10z',
    'M-5-7Q-2-22 5-35L16-33Q14-14 5-6z',
  ];
  return transformGroup(
    { x },
    drawGlow([0, -20], 50, '#FF9CD6', 0.35, 1.4),
    strokePath('M-8 0L-3-8M8 0L3-8M0 0V-8', '#B4A4CC', 1.4),
    ...petals.map(
      (petal) =>
        fillPath(petal, { vertical: ['#FFF4F6', '#C08CC4'] }) + strokePath(petal, '#7A5C9C', 0.4),
    ),
  );
}

function drawSupertree(x: number, height: number, color: string): string {
  return transformGroup(
    { x, scale: height / 70 },
    drawGlow([0, -60], 34, color, 0.45, 1.3),
    fillPath('M-5 0Q-1-36-4-52L-9-62H9L4-52Q1-36 5 0z', { vertical: ['#4A2C70', '#141C38'] }),
    fillPath('M-23-68Q-5-60-3-42H3Q5-60 23-68z', '#2E2058', 0.85),
    drawSeries(13, (_, ratio) => {
      const tipX = interpolate(-23, 23, ratio);
      return (
        strokePath(`M${tipX / 12} -34Q${tipX / 8} -60 ${tipX} -68`, color, 0.5) +
        drawCircle([tipX, -68], 0.8, WHITE_LIGHT)
      );
    }),
    strokePath('M-17-65Q0-62 17-65', color, 0.6),
  );
}

export const singapore: Scene = {
  skyColors: ['#061024', '#0A2246', '#14466E', '#3A6E94', '#A088AE', '#FFB4A0'],
  cloudColor: '#F2A2BC',
  sunX: 190,
  drawLayers: (random) => [
    drawSkyline(random, {
      paint: { vertical: ['#4C6690', '#8E82A6'] },
      maxHeight: 46,
      litRatio: 0.08,
    }),
    drawSkyline(random, { paint: '#2A436A', maxHeight: 98, startX: -30, endX: 60 }),
    drawMarinaBaySands(random, 204),
    fillPath('M118 0V-9Q146-22 174-9Q204-22 234-9Q258-20 284-9V0z', '#1A2744'),
    drawArcade([120, -9, 162, 6], 40, WARM_LIGHT, 0.9),
    drawArtScienceMuseum(78),
    drawSupertree(304, 54, '#6CE0F0'),
    drawSupertree(366, 62, '#B48CFF'),
    drawSupertree(334, 88, '#FF82CE'),
    drawTreeLine(random, 290, 392),
    drawQuay(random),
  ],
};
