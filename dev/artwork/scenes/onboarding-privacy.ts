import { SILHOUETTE } from '../palette';
import { drawCabin } from '../primitives/coast';
import { drawForest, drawHaze, drawPeak, drawRidge } from '../primitives/nature';
import { drawCrescent, drawStars } from '../primitives/sky';
import { blurGroup, drawGlow, strokePath } from '../primitives/svg';
import { ONBOARDING_LAYOUT, type Scene, SCENE_WIDTH } from '../scene';

export const onboardingPrivacy: Scene = {
  layout: ONBOARDING_LAYOUT,
  skyColors: ['#060E1E', '#0A1C36', '#123454', '#2C5872', '#7C94A0', '#D9BCA8'],
  cloudColor: '#8CB0C4',
  sunX: 200,
  drawLayers: (random) => [
    drawStars(random, [0, -290, SCENE_WIDTH, 190], 260),
    drawCrescent([300, -212], 14),
    drawPeak(random, {
      summit: [128, -186],
      halfWidth: 190,
      rockColors: ['#3C5478', '#5A7890'],
      snowRatio: 0.32,
    }),
    drawRidge(
      random,
      [
        [120, 0],
        [250, -98],
        [320, -128],
        [400, -96],
        [420, 0],
      ],
      { vertical: ['#2A4664', '#62829A'] },
    ),
    drawHaze('#A8C2D0', 110, 0.6),
    drawForest(random, [0, 74], [390, 66], '#3C5C74'),
    drawHaze('#A8C2D0', 56, 0.55),
    drawForest(random, [0, 104], [150, 56], '#1C3448'),
    drawForest(random, [246, 60], [390, 100], '#1C3448'),
    drawGlow([70, -14], 130, '#B8D0DC', 0.35, 6),
    drawGlow([330, -22], 120, '#B8D0DC', 0.3, 7),
    blurGroup(2, strokePath('M217-70C214-84 230-88 226-100S240-116 246-126', '#C8D8E2', 3, 0.4)),
    drawCabin([191, -5], 1.55, '#54424A'),
    drawRidge(
      random,
      [
        [-10, 1],
        [-10, -8],
        [130, -5],
        [270, -5],
        [400, -8],
        [400, 1],
      ],
      SILHOUETTE,
      0.015,
    ),
    drawForest(random, [-4, 176], [70, 90], SILHOUETTE),
    drawForest(random, [330, 84], [396, 160], SILHOUETTE),
  ],
};
