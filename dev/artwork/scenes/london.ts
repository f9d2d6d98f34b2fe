import { LAMP_GLOW, WARM_LIGHT, WHITE_LIGHT } from '../palette';
import {
  drawArcade,
  drawArchBridge,
  drawLight,
  drawQuay,
  drawSkyline,
} from '../primitives/buildings';
import {
  createCirclePath,
  drawCircle,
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

const LIMESTONE: Paint = { vertical: ['#C99458', '#F2BE72', '#9A6842'] };
const SLATE = '#222C44';
const RECESS = '#573A34';

function drawElizabethTower(x: number): string {
  return transformGroup(
    { x },
    drawGlow([0, -90], 56, LAMP_GLOW, 0.22, 0.55),
    drawRect([-12, -112, 24, 112], LIMESTONE),
    drawSeries(6, (index) => drawArcade([-9, -106 + index * 17, 18, 14], 5, RECESS, 0.7)),
    fillPath('M-12-108L-15-113V-139H-12.5V-148H12.5V-139H15V-113L12-108z', LIMESTONE),
    drawArcade([-11, -146.5, 22, 7], 6, RECESS),
    fillPath('M-13-148Q-8-155-6-165H6Q8-155 13-148zM-7-172Q-2-182 0-198Q2-182 7-172z', {
      horizontal: ['#C4A27C', '#6C6C88', '#484E70'],
    }),
    drawRect([-6, -172, 12, 7], WARM_LIGHT),
    drawArcade([-6, -171, 12, 6], 4, RECESS),
    mirrorGroup(strokePath('M14-139V-153M0-196V-203M0-200H2', '#E5B26C', 0.9)),
    drawRect([-11.5, -137, 23, 23], RECESS),
    drawGlow([0, -125.5], 26, WHITE_LIGHT, 0.5),
    drawCircle([0, -125.5], 10.2, WHITE_LIGHT),
    transformGroup(
      { y: -125.5 },
      drawSeries(12, (index) =>
        transformGroup({ rotation: index * 30 }, strokePath('M0-7.2V-9', SLATE, 0.7)),
      ),
      strokePath('M-4.5 2.6L0 0L3.8-6.4', SLATE, 1.1),
    ),
  );
}

function drawPalaceTower(x: number, width: number, height: number): string {
  return transformGroup(
    { x },
    drawRect([-width / 2, -height, width, height], LIMESTONE),
    mirrorGroup(fillPath(`M${width / 2 - 3} ${-height + 1}v-6l1.5-8l1.5 8v6z`, '#D9A460')),
    drawSeries(Math.floor(height / 22), (index) =>
      drawArcade([-width / 2 + 2, -height + 5 + index * 22, width - 4, 15], 3, RECESS, 0.85),
    ),
  );
}

function drawPalaceOfWestminster(): string {
  return [
    fillPath('M0-40l4-9H150v9zM78-49L83-66L86-92L89-66L94-49z', SLATE),
    drawRect([0, -41, 152, 41], LIMESTONE),
    drawSeries(26, (index) => fillPath(`M${index * 6} -40l1-8l1 8z`, '#E5B26C')),
    drawArcade([0, -37, 150, 10], 25, RECESS),
    drawArcade([0, -24, 150, 10], 25, RECESS),
    drawPalaceTower(30, 28, 104),
    drawPalaceTower(110, 15, 56),
  ].join('');
}

function drawLondonEye(x: number): string {
  return transformGroup(
    { x, y: -86 },
    drawSeries(32, (index) =>
      transformGroup(
        { rotation: index * 11.25 },
        strokePath('M0 0V-62', '#DCD4F2', 0.35, 0.6),
        strokePath('M-6.4-65.7L0-61.5L6.4-65.7', '#FFB4DA', 0.5),
        drawGlow([0, -65], 12, '#FF5CA8', 0.35),
        strokePath('M-1.3-69.5h2.6', '#EAF4FF', 2.8),
      ),
    ),
    strokePath(createCirclePath([0, 0], 66), '#FF9CCE', 1.3),
    strokePath(createCirclePath([0, 0], 61.5), '#FFC6E4', 0.6),
    strokePath('M-20 84L0 0L24 84', '#C9C4E2', 2.2),
    drawLight([0, 0], 2.6, '#FF5CA8'),
  );
}

export const london: Scene = {
  skyColors: ['#091120', '#11203C', '#243A62', '#4C5E8A', '#A08AA4', '#F0B8A0'],
  cloudColor: '#DDA6B0',
  sunX: 240,
  drawLayers: (random) => [
    drawSkyline(random, {
      paint: { vertical: ['#5C648E', '#8E7E9C'] },
      maxHeight: 56,
      litRatio: 0.06,
    }),
    drawSkyline(random, { paint: '#263050', maxHeight: 38, startX: 170 }),
    drawLondonEye(298),
    drawRect([178, -12, 220, 12], '#1A2440'),
    drawPalaceOfWestminster(),
    drawElizabethTower(162),
    drawQuay(random, 0, 180),
    drawArchBridge([178, -14, 220, 14], 5, { vertical: ['#35605A', '#14262C'] }),
    fillPath('M226-15v-11q0-2 2-2h21q2 0 2 2v11z', '#DC3C44'),
    strokePath('M228.5-25h20M228.5-20h20', WARM_LIGHT, 2),
    drawSeries(5, (index) => drawRect([230.5 + index * 4, -27, 0.8, 9], '#DC3C44')),
  ],
};
