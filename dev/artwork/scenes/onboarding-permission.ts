import { SILHOUETTE } from '../palette';
import { drawQuay } from '../primitives/buildings';
import { drawCabin, drawLighthouse, drawSailboat } from '../primitives/coast';
import { drawRidge } from '../primitives/nature';
import { blurGroup, fillPath, type Point } from '../primitives/svg';
import { ONBOARDING_LAYOUT, type Scene } from '../scene';

const LANTERN: Point = [300, -194];

function drawBeam(): string {
  const [x, y] = LANTERN;
  const drawCone = (spread: number, colors: string[]) =>
    fillPath(`M${x} ${y - 3}L-20 ${y + 34 - spread}V${y + 34 + spread}L${x} ${y + 3}z`, {
      horizontal: colors,
    });
  return (
    blurGroup(5, drawCone(58, ['#FFE2AE14', '#FFE2AE38', '#FFE2AE90'])) +
    blurGroup(1.6, drawCone(28, ['#FFF4DE08', '#FFF4DE38', '#FFF4DEE0']))
  );
}

export const onboardingPermission: Scene = {
  layout: ONBOARDING_LAYOUT,
  skyColors: ['#071020', '#0C1C3A', '#18325A', '#3A507C', '#9C7C94', '#F8B48C'],
  cloudColor: '#E09C98',
  sunX: 110,
  drawLayers: (random) => [
    drawRidge(
      random,
      [
        [-20, 0],
        [-10, -68],
        [60, -52],
        [150, -18],
        [230, 0],
      ],
      { vertical: ['#54547E', '#A07C90'] },
    ),
    drawRidge(
      random,
      [
        [-20, 1],
        [-10, -34],
        [50, -24],
        [130, 1],
      ],
      '#252E4C',
    ),
    drawCabin([20, -14], 0.42, '#7C5C60'),
    drawCabin([52, -3], 0.46, '#5C6280'),
    drawCabin([88, -3], 0.38, '#8A6A60'),
    drawQuay(random, 0, 116),
    drawBeam(),
    drawLighthouse([LANTERN[0], -43], 1.45),
    drawCabin([354, -42], 0.78, '#9A8E9C'),
    drawRidge(
      random,
      [
        [216, 1],
        [240, -16],
        [256, -40],
        [276, -48],
        [340, -48],
        [400, -46],
        [420, 1],
      ],
      { vertical: ['#2A3050', '#111A2C'] },
      0.07,
    ),
    drawRidge(
      random,
      [
        [232, 1],
        [270, -20],
        [310, -12],
        [356, -28],
        [400, -18],
        [410, 1],
      ],
      SILHOUETTE,
      0.14,
    ),
    drawSailboat([138, 0], 1.1),
    drawSailboat([190, 0], 1.55),
  ],
};
