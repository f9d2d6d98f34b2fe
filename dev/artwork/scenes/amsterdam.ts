import { SILHOUETTE, WARM_LIGHT, WHITE_LIGHT } from '../palette';
import { drawArcade, drawArchBridge } from '../primitives/buildings';
import { drawTreeLine } from '../primitives/nature';
import type { Random } from '../primitives/random';
import {
  createArchPath,
  drawCircle,
  drawRect,
  drawSeries,
  fillPath,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import { type Scene, SCENE_WIDTH } from '../scene';

const BRICK_COLORS = ['#6A363A', '#2E3048', '#84503E', '#3E2E3C', '#39485A', '#74403A'];
const TRIM_COLOR = '#EBD8C4';

/** Stepped, bell, neck and spout gables, each 30 points wide with its base on y = 0. */
const GABLE_PATHS = [
  'M-15 0V-5H-11V-11H-7V-17H-3V-23H3V-17H7V-11H11V-5H15V0',
  'M-15 0Q-8-3-8-13Q-8-22 0-23Q8-22 8-13Q8-3 15 0',
  'M-15 0Q-15-6-11-6Q-7-7-7-13V-20H-8.5L0-26L8.5-20H7V-13Q7-7 11-6Q15-6 15 0',
  'M-15 0L-3-20V-25H3V-20L15 0',
];

function drawCanalHouse(random: Random, index: number): string {
  const floorCount = random() < 0.5 ? 4 : 5;
  const height = floorCount * 14 + random(12, 20);
  const color = BRICK_COLORS[index % BRICK_COLORS.length] ?? SILHOUETTE;
  const gable = GABLE_PATHS[index % GABLE_PATHS.length] ?? '';
  const drawWindow = (x: number, y: number) =>
    drawRect(
      [x - 2.6, y, 5.2, 9],
      random() < 0.55 ? { vertical: ['#FFE6B0', '#FFB868'] } : '#1A2036',
    ) + strokePath(`M${x - 2.6} ${y}h5.2v9h-5.2zm0 3.5h5.2m-2.6-3.5v9`, TRIM_COLOR, 0.5, 0.65);
  return transformGroup(
    { x: 10 + index * 30.5, y: -height, rotation: random(-0.7, 0.7) },
    fillPath(`${gable}V${height}H-15z`, color),
    drawRect([-15, 0, 30, height], { vertical: ['#0B142000', '#0B142080'] }),
    strokePath(gable, TRIM_COLOR, 1.1, 0.85),
    drawWindow(0, -13),
    drawSeries(floorCount, (floor) =>
      drawSeries(3, (column) => drawWindow((column - 1) * 8.6, 3 + floor * 14)),
    ),
  );
}

function drawWindmill(x: number): string {
  const sail =
    drawRect([1, -58, 11, 46], '#F4DCC0', 0.35) +
    strokePath('M0 0V-60M6.5-58V-12M12-58V-12', '#1B1C30', 0.9) +
    drawSeries(10, (index) => strokePath(`M0 ${-58 + index * 5.1}h12`, '#1B1C30', 0.7));
  return transformGroup(
    { x },
    fillPath('M-23 0L-20-44Q-13-74-10-104H10Q13-74 20-44L23 0z', {
      horizontal: ['#7A5450', '#33293C', '#1B1C30'],
    }),
    fillPath('M-13-103Q-12-118 0-120Q12-118 13-103z', '#1B1C30'),
    strokePath(
      'M-31-42H31M-31-48H31M-31-48v6L-21-30M31-48v6L21-30M-20-48v6M-10-48v6M0-48v6M10-48v6M20-48v6',
      '#1B1C30',
      1.1,
    ),
    fillPath(createArchPath([-2.5, -72, 5, 8]) + createArchPath([-4, -30, 8, 12]), WARM_LIGHT),
    transformGroup(
      { y: -107 },
      drawSeries(4, (index) => transformGroup({ rotation: 38 + index * 90 }, sail)),
      drawCircle([0, 0], 2.6, TRIM_COLOR),
    ),
  );
}

function drawWesterkerk(x: number): string {
  return transformGroup(
    { x },
    fillPath('M-11 0V-118H-8V-138H-6V-154H-4V-167H4V-154H6V-138H8V-118H11V0z', {
      horizontal: ['#E5B48A', '#8A6A72', '#4E4466'],
    }),
    drawArcade([-7, -134, 14, 12], 2, '#33293C'),
    drawArcade([-4, -165, 8, 9], 1, '#33293C'),
    drawCircle([0, -146], 3.4, WHITE_LIGHT),
    strokePath('M-12-118H12M-9-138H9M-7-154H7M0-172V-184', WARM_LIGHT, 1),
    drawCircle([0, -171], 4, '#5C8AE0'),
  );
}

export const amsterdam: Scene = {
  skyColors: ['#0A1228', '#12224C', '#28447E', '#7078A4', '#EAA484', '#FFCB7E'],
  cloudColor: '#FFB48A',
  sunX: 300,
  drawLayers: (random) => [
    drawWesterkerk(88),
    transformGroup({ y: -12 }, drawTreeLine(random, 250, 392, '#7A5C70')),
    drawWindmill(322),
    drawSeries(9, (index) => drawCanalHouse(random, index)),
    drawRect([0, -14, SCENE_WIDTH, 14], '#1C1A2E'),
    drawArchBridge([-6, -15, 402, 15], 7, { vertical: ['#3E2A34', '#171626'] }),
  ],
};
