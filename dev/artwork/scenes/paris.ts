import { LAMP_GLOW, WARM_LIGHT, WHITE_LIGHT } from '../palette';
import { drawArcade, drawArchBridge, drawLight, drawSkyline } from '../primitives/buildings';
import { drawRidge, drawTreeLine } from '../primitives/nature';
import type { Random } from '../primitives/random';
import {
  clipGroup,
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
import { type Scene, SCENE_WIDTH } from '../scene';

const TOWER_OUTLINE =
  'M-45 0Q-32-20-24-40Q-16-58-12-78Q-4-122-2.4-180H2.4Q4-122 12-78Q16-58 24-40Q32-20 45 0H29C24-44-24-44-29 0zM-13-45H13L5.5-74H-5.5zM-4-82H4L0-122z';

function drawEiffelTower(random: Random, x: number): string {
  const braces = drawSeries(50, (index) =>
    strokePath(
      `M-50 ${50 - index * 6}l100-100M50 ${50 - index * 6}l-100-100`,
      '#6A3428',
      0.6,
      0.75,
    ),
  );
  return transformGroup(
    { x, y: -10 },
    drawGlow([0, -76], 66, LAMP_GLOW, 0.35, 0.52),
    fillPath('M0-186L-170-204V-176z', { horizontal: ['#FFF4DE00', '#FFF4DE10', '#FFF4DE60'] }),
    fillPath(TOWER_OUTLINE, { vertical: ['#FFE0A0', '#FFBE62', '#F29A48'] }),
    clipGroup(
      TOWER_OUTLINE,
      braces,
      drawSeries(170, () => drawCircle([random(-40, 40), random(-180, 0)], 0.6, '#FFFFFF')),
    ),
    strokePath(TOWER_OUTLINE, '#FFD78E', 0.7),
    fillPath('M-27-46H27L25-38H-25zM-15-82H15L13-75H-13zM-5-184H5L3-178H-3z', '#8A4A30'),
    strokePath('M-27-46H27M-25-39H25M-15-82H15M-5-184H5', '#FFE9B8', 1.2),
    drawArcade([-25, -44.5, 50, 4], 14, WARM_LIGHT),
    fillPath('M-3-184Q-3-189-.6-191L0-201L.6-191Q3-189 3-184z', WARM_LIGHT),
    drawLight([0, -187], 1.4, WHITE_LIGHT),
  );
}

function drawSacreCoeur(x: number): string {
  const stone: Paint = { vertical: ['#FBE6DC', '#C4A0B4'] };
  const dome =
    fillPath('M-8 0V-16C-9-26-4-31-1.5-34V-39L0-44L1.5-39V-34C4-31 9-26 8-16V0z', stone) +
    drawArcade([-8, -15, 16, 7], 4, '#7A608C');
  return transformGroup(
    { x, y: -52 },
    transformGroup({ y: -13 }, dome),
    mirrorGroup(transformGroup({ x: 15, y: -10, scale: 0.58 }, dome)),
    fillPath('M-22 6V-12H-8L0-19L8-12H22V6z', stone),
    drawArcade([-9, -8, 18, 9], 3, '#7A608C'),
  );
}

function drawApartmentBlock(random: Random, x: number): string {
  const height = random(27, 38);
  return transformGroup(
    { x },
    drawRect([5, -height - 13, 3, 8], '#2A2846'),
    drawRect([23, -height - 12, 4, 8], '#2A2846'),
    fillPath(`M0 ${-height}l4-9h25l4 9z`, '#2E3054'),
    drawRect([0, -height, 32.5, height], { vertical: ['#5E4C6C', '#8A6668'] }),
    drawSeries(5, (row) =>
      drawSeries(6, (column) =>
        drawRect(
          [3 + column * 4.9, -height - 5.5 + row * 7.4, 2, 3.8],
          random() < 0.4 ? WARM_LIGHT : '#22203C',
          0.9,
        ),
      ),
    ),
    strokePath(`M0 ${-height + 6.5}h32M0 ${-height + 21}h32`, '#22203C', 0.6),
  );
}

export const paris: Scene = {
  skyColors: ['#0D1028', '#1B1E48', '#3A376E', '#7C5E96', '#DA92A6', '#FFCDB4'],
  cloudColor: '#FFB0B8',
  sunX: 150,
  drawLayers: (random) => [
    drawRidge(
      random,
      [
        [-40, 0],
        [10, -40],
        [50, -52],
        [106, -52],
        [150, -34],
        [230, 0],
      ],
      { vertical: ['#755E90', '#B083A0'] },
      0.03,
    ),
    drawSacreCoeur(78),
    drawSkyline(random, { paint: '#80648E', maxHeight: 34, litRatio: 0.12 }),
    drawSeries(6, (index) => drawApartmentBlock(random, index * 33 - 12)),
    drawSeries(2, (index) => drawApartmentBlock(random, 328 + index * 33)),
    drawTreeLine(random, 180, 330, '#3A2E50'),
    drawEiffelTower(random, 256),
    drawRect([0, -13, SCENE_WIDTH, 13], '#2A2240'),
    drawArchBridge([-14, -13, 420, 13], 8, { vertical: ['#4A3C50', '#1C1C30'] }),
  ],
};
