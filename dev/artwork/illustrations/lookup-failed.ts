import { ACCENT, WHITE_LIGHT } from '../palette';
import { drawRidge } from '../primitives/nature';
import { drawCircle, drawGlow, fillPath, type Point, strokePath } from '../primitives/svg';
import type { Vignette } from './vignette';

function drawFogBank([x, y]: Point, width: number): string {
  return drawGlow([x + width / 2, y], width * 0.6, '#D4D0EC', 0.6, 6);
}

export const lookupFailed: Vignette = {
  skyColors: ['#171A3A', '#37356A', '#7A5C8E', '#DE9CA6'],
  drawLayers: (random) => [
    drawRidge(
      random,
      [
        [-74, 0],
        [-44, -26],
        [-6, -6],
        [46, -22],
        [76, 0],
      ],
      '#4A4574',
    ),
    strokePath('M-16 14a16 4 0 1 0 32 0a16 4 0 1 0-32 0', ACCENT, 1.2, 0.7),
    strokePath('M-32 15a32 9 0 1 0 64 0a32 9 0 1 0-64 0', ACCENT, 1, 0.25),
  ],
  drawSubject: () => [
    drawFogBank([4, -58], 62),
    drawFogBank([22, -46], 54),
    drawGlow([0, -40], 50, ACCENT, 0.3),
    fillPath('M0 6C-9-8-25-24-25-44a25 25 0 0 1 50 0C25-24 9-8 0 6z', {
      vertical: ['#A6EEF7', ACCENT, '#2C9CBF'],
    }),
    drawCircle([0, -44], 15, '#14243C'),
    strokePath('M-5-48a5 5 0 1 1 7.5 4.3Q0-42.4 0-40.5', WHITE_LIGHT, 2.4),
    drawCircle([0, -35.5], 1.5, WHITE_LIGHT),
    drawFogBank([-74, -20], 74),
    drawFogBank([-44, -8], 100),
  ],
};
