import { LAMP_GLOW, WARM_LIGHT, WHITE_LIGHT } from '../palette';
import { drawArcade, drawBeacon, drawFacade, drawQuay, drawSkyline } from '../primitives/buildings';
import { drawTreeLine } from '../primitives/nature';
import { interpolate, type Random } from '../primitives/random';
import {
  drawGlow,
  drawSeries,
  fillPath,
  type Paint,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import type { Scene } from '../scene';

const GLASS: Paint = { vertical: ['#48557F', '#232F52'] };

function drawStatueOfLiberty(x: number): string {
  const copper: Paint = { horizontal: ['#3F8583', '#7CC7B4', '#BCEBD2'] };
  const stone: Paint = { horizontal: ['#4D4658', '#957A70', '#D9B08A'] };
  return transformGroup(
    { x },
    fillPath('M-38 0V-13H-26V-19H-19V-25H19V-19H26V-13H38V0z', {
      vertical: ['#6E5C60', '#262638'],
    }),
    fillPath('M-15-25L-12-60H-14.5V-64H-10V-70H10V-64H14.5V-60H12L15-25z', stone),
    drawArcade([-9, -57, 18, 11], 3, '#33304A'),
    strokePath('M-13-43H13M-14-32H14', '#33304A', 0.7),
    fillPath(
      'M-11-70Q-9-88-10-104L-9-122L-13-133L-15-149H-11.5L-8.5-135L-4-128L-2.5-130Q-5-138 0.5-139Q6-138 3.5-130L4-127L9-124L11-116L15-118L18-115L14-102L10-101Q9-86 12-70z',
      copper,
    ),
    strokePath(
      'M7-124Q2-110-9-104M9-110Q3-97-8-92M-4-92L-6-71M2-96L1-71M6-99L7-71M15-117L11-104',
      '#2F6C70',
      0.7,
      0.8,
    ),
    transformGroup(
      { x: 0.5, y: -135.5 },
      drawSeries(7, (_, ratio) =>
        transformGroup(
          { rotation: interpolate(-78, 78, ratio) },
          fillPath('M-1-3L0-10.5L1-3z', '#A5DFC8'),
        ),
      ),
    ),
    fillPath('M-17-152H-9.5L-12-148H-14.5z', copper),
    drawGlow([-13, -156], 20, LAMP_GLOW, 0.8),
    fillPath('M-13.2-152Q-18-155-12.5-162Q-9-155-13.2-152z', '#FFE9A8'),
  );
}

function drawEmpireStateBuilding(random: Random, x: number): string {
  return transformGroup(
    { x },
    drawGlow([0, -140], 32, WARM_LIGHT, 0.3),
    drawFacade(
      random,
      'M-21 0V-52H-17V-72H-13V-122H13V-72H17V-52H21V0z',
      [-21, -122, 42, 122],
      GLASS,
      0.3,
    ),
    strokePath('M-4.5-120V0M4.5-120V0', '#1B2544', 1),
    fillPath(
      'M-11-122V-134H-8.5V-143H-5V-147H-3L-2-164L-.6-168L0-188L.6-168L2-164L3-147H5V-143H8.5V-134H11V-122z',
      { vertical: ['#C9D8FF', '#FFF2D4', '#FFC57E'] },
    ),
    strokePath('M-7-123v-9M-3.5-123v-18M0-123v-36M3.5-123v-18M7-123v-9', '#7A6678', 0.8),
    drawBeacon([0, -187]),
  );
}

function drawChryslerBuilding(random: Random, x: number): string {
  return transformGroup(
    { x },
    drawFacade(random, 'M-13 0V-70H-9V-104H9V-70H13V0z', [-13, -104, 26, 104], GLASS),
    fillPath('M-8.5-104Q-7-122-1.5-135L0-156L1.5-135Q7-122 8.5-104z', '#7883AC'),
    drawSeries(5, (index) => {
      const halfWidth = 7 - index * 1.3;
      return strokePath(
        `M${-halfWidth} ${-105 - index * 6}q${halfWidth} -11 ${2 * halfWidth} 0`,
        WHITE_LIGHT,
        1.1,
      );
    }),
  );
}

function drawOneWorldTradeCenter(random: Random, x: number): string {
  return transformGroup(
    { x },
    drawFacade(random, 'M-16 0V-24L-10-156H10L16-24V0z', [-16, -156, 32, 156], GLASS, 0.12),
    fillPath('M-10-156H10L0-24z', { vertical: ['#F6C3A4', '#6A7CB4'] }, 0.6),
    strokePath('M-6-158H6M0-158V-198', '#D9DDF2', 1.1),
    drawBeacon([0, -198]),
  );
}

export const newYork: Scene = {
  skyColors: ['#0A1026', '#141F46', '#2F3A6E', '#755880', '#DE8468', '#FFC272'],
  cloudColor: '#FF9E6E',
  sunX: 110,
  drawLayers: (random) => [
    drawSkyline(random, {
      paint: { vertical: ['#6D5C88', '#B97E7C'] },
      maxHeight: 92,
      litRatio: 0.04,
      startX: 112,
    }),
    drawSkyline(random, {
      paint: { vertical: ['#3E4470', '#5C5078'] },
      maxHeight: 106,
      startX: 138,
    }),
    drawOneWorldTradeCenter(random, 186),
    drawEmpireStateBuilding(random, 268),
    drawChryslerBuilding(random, 334),
    drawSkyline(random, { paint: '#1C2544', maxHeight: 66, startX: 130 }),
    drawSkyline(random, { paint: '#11192E', maxHeight: 30, startX: 124 }),
    drawStatueOfLiberty(66),
    drawTreeLine(random, 0, 24),
    drawQuay(random),
  ],
};
