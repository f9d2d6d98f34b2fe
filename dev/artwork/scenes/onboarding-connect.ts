import { ACCENT, LAMP_GLOW, WHITE_LIGHT } from '../palette';
import { drawLight } from '../primitives/buildings';
import { drawRidge } from '../primitives/nature';
import { drawSun } from '../primitives/sky';
import {
  drawGlow,
  drawSeries,
  fillPath,
  mirrorGroup,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import { ONBOARDING_LAYOUT, type Scene, SCENE_WIDTH } from '../scene';

const CENTER_X = SCENE_WIDTH / 2;

/** Draws one lamp post in one-point perspective; `distance` 1 is at the bottom of the causeway. */
function drawLampPost(distance: number): string {
  return transformGroup(
    { scale: 1 / distance },
    drawGlow([126, 200], 90, LAMP_GLOW, 0.3, 4),
    strokePath('M160 200V-122q0-22-20-22q-12 0-12 10', '#10182A', 3.6),
    fillPath('M118-128q10-14 20 0z', '#10182A'),
    drawLight([128, -125], 6),
  );
}

function drawCauseway(): string {
  return transformGroup(
    { x: CENTER_X },
    fillPath('M-2 0H2L166 200H-166z', {
      vertical: ['#E9A888', '#3E3858', '#1E2440', '#161D32', '#121A2A'],
    }),
    drawGlow([0, 40], 34, '#FFC98A', 0.3, 0.6),
    drawSeries(22, (index) => {
      const [nearY, farY] = [200 / (1.3 + index * 0.6), 200 / (1.6 + index * 0.6)];
      return fillPath(
        `M${-nearY / 55} ${nearY}H${nearY / 55}L${farY / 55} ${farY}H${-farY / 55}z`,
        WHITE_LIGHT,
        0.8,
      );
    }),
    mirrorGroup(
      fillPath('M1 0L176 200H112z', ACCENT, 0.12),
      fillPath('M1 0L148 200H142z', ACCENT),
      fillPath('M2 0L160 156V160zM2 0L160 178V180z', '#10182A'),
      drawSeries(16, (index) => drawLampPost(1.05 * 1.3 ** (15 - index))),
    ),
  );
}

export const onboardingConnect: Scene = {
  layout: { ...ONBOARDING_LAYOUT, horizonY: 310, fadeStartY: 390 },
  skyColors: ['#0B1028', '#171E4A', '#38346E', '#86508A', '#EA8480', '#FFC484'],
  cloudColor: '#FF9E8C',
  sunX: CENTER_X,
  drawLayers: (random) => [
    drawSun([CENTER_X, -14], 40),
    drawRidge(
      random,
      [
        [-20, 0],
        [-10, -66],
        [50, -48],
        [110, -16],
        [160, 0],
      ],
      { vertical: ['#69477E', '#B86C86'] },
    ),
    drawRidge(
      random,
      [
        [230, 0],
        [290, -24],
        [350, -60],
        [400, -48],
        [420, 0],
      ],
      { vertical: ['#69477E', '#B86C86'] },
    ),
    drawRidge(
      random,
      [
        [-20, 1],
        [-10, -28],
        [50, -16],
        [110, 1],
      ],
      '#362E5A',
    ),
    drawRidge(
      random,
      [
        [290, 1],
        [350, -18],
        [400, -26],
        [420, 1],
      ],
      '#362E5A',
    ),
  ],
  drawForeground: () => [drawCauseway()],
};
