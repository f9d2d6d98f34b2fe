import { LAMP_GLOW } from '../palette';
import { drawBeacon, drawLight, drawSkyline } from '../primitives/buildings';
import { drawSailboat } from '../primitives/coast';
import { drawRidge } from '../primitives/nature';
import { interpolate } from '../primitives/random';
import {
  drawGlow,
  drawRect,
  drawSeries,
  fillPath,
  mirrorGroup,
  type Point,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import type { Scene } from '../scene';

const DECK_START: Point = [-10, -46];
const DECK_END: Point = [400, -24];

function getDeckY(x: number): number {
  return interpolate(
    DECK_START[1],
    DECK_END[1],
    (x - DECK_START[0]) / (DECK_END[0] - DECK_START[0]),
  );
}

function drawBridgeTower(x: number, scale: number): string {
  return transformGroup(
    { x, scale },
    drawGlow([0, -56], 44, LAMP_GLOW, 0.3, 0.7),
    mirrorGroup(
      fillPath('M7-6V-186H12V-156H12.8V-126H13.6V-92H14.4V-6z', {
        vertical: ['#C9402F', '#EE6038', '#FF9152', '#A5372E'],
      }),
      strokePath('M10.5-182V-8', '#7E2628', 0.8, 0.6),
      strokePath('M-7-38L7-23L-7-8', '#C9482F', 1.8),
    ),
    ...[-183, -156, -126, -92].map((y) => fillPath(`M-7.5 ${y}h15v11l-3-3h-9l-3 3z`, '#DC5234')),
    drawRect([-19, -7, 38, 7], '#2B2438'),
    mirrorGroup(drawBeacon([9.5, -187])),
  );
}

/** Draws a parabolic main cable and its suspenders; `sag` is the drop at midspan. */
function drawCable(start: Point, end: Point, sag: number): string {
  const getPoint = (ratio: number): Point => [
    interpolate(start[0], end[0], ratio),
    interpolate(start[1], end[1], ratio) + 4 * sag * ratio * (1 - ratio),
  ];
  const [middleX, middleY] = getPoint(0.5);
  return (
    drawSeries(Math.round((end[0] - start[0]) / 5.5), (_, ratio) => {
      const [x, y] = getPoint(ratio);
      return strokePath(`M${x} ${y}V${getDeckY(x)}`, '#E8704A', 0.45, 0.75);
    }) + strokePath(`M${start}Q${middleX} ${middleY + sag} ${end}`, '#F0703F', 1.4)
  );
}

function drawDeck(): string {
  return (
    strokePath(`M${DECK_START}L${DECK_END}`, '#862E2C', 5.5) +
    drawSeries(82, (index) =>
      strokePath(`M${index * 5 - 5} ${getDeckY(index * 5) + 2}l2.5-4l2.5 4`, '#EE7448', 0.5),
    ) +
    drawSeries(28, (index) => drawLight([index * 14.5, getDeckY(index * 14.5) - 4.5], 0.9))
  );
}

export const sanFrancisco: Scene = {
  skyColors: ['#071522', '#0D2A40', '#1D4C68', '#48688E', '#B88EA0', '#FFC8A0'],
  cloudColor: '#F8A49C',
  sunX: 200,
  drawLayers: (random) => [
    drawRidge(
      random,
      [
        [110, 0],
        [230, -36],
        [310, -52],
        [400, -84],
        [420, 0],
      ],
      { vertical: ['#5C6C8C', '#BFA2A4'] },
    ),
    drawRidge(
      random,
      [
        [280, 0],
        [340, -40],
        [410, -62],
        [420, 0],
      ],
      { vertical: ['#2C425E', '#596482'] },
    ),
    transformGroup(
      { x: 116, scale: 0.42 },
      drawSkyline(random, { paint: '#5C6486', maxHeight: 62, litRatio: 0.3 }),
      fillPath('M112 0L127-82L142 0z', '#4C5478'),
    ),
    drawGlow([230, -8], 170, '#FFE4D6', 0.4, 9),
    drawCable([-30, -48], [82, -184], 20),
    drawCable([82, -184], [291, -127], 106),
    drawCable([291, -127], [400, -26], 16),
    drawDeck(),
    drawBridgeTower(92, 1),
    drawBridgeTower(298, 0.69),
    drawCable([-12, -48], [102, -184], 20),
    drawCable([102, -184], [305, -127], 106),
    drawCable([305, -127], [412, -26], 16),
    drawRidge(
      random,
      [
        [-20, 1],
        [-10, -44],
        [26, -26],
        [64, 1],
      ],
      '#0F1C2A',
      0.12,
    ),
    drawRidge(
      random,
      [
        [336, 1],
        [368, -20],
        [400, -32],
        [410, 1],
      ],
      '#0F1C2A',
      0.12,
    ),
    drawSailboat([236, 0], 0.5),
  ],
};
