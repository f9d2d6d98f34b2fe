import { SILHOUETTE, WARM_LIGHT, WHITE_LIGHT } from '../palette';
import { drawLight } from './buildings';
import {
  createArchPath,
  clipGroup,
  drawGlow,
  drawRect,
  fillPath,
  type Point,
  strokePath,
  transformGroup,
} from './svg';

export function drawSailboat([x, y]: Point, scale: number): string {
  return transformGroup(
    { x, y, scale },
    fillPath('M-1-6V-36Q-6-18-15-6z', { vertical: ['#FFE9D6', '#B79AA8'] }),
    fillPath('M1-32Q11-19 14-6H1z', { vertical: ['#D9BCC0', '#7D7899'] }),
    strokePath('M0-4V-38', SILHOUETTE, 0.8),
    fillPath('M-17-4.5H18L12 0H-14z', SILHOUETTE),
    drawLight([-9, -4.5], 0.8),
  );
}

/** The lantern center is `104 * scale` points above `y`. */
export function drawLighthouse([x, y]: Point, scale: number): string {
  const tower = 'M-14 0L-8-92H8L14 0z';
  return transformGroup(
    { x, y, scale },
    fillPath(tower, '#EADDD8'),
    clipGroup(tower, fillPath('M-15-16h30v-19h-30zM-15-54h30v-19h-30z', '#B8505C')),
    fillPath(tower, { horizontal: ['#141B3CC0', '#141B3C70', '#141B3C00'] }),
    fillPath(
      createArchPath([-3, -11, 6, 11]) +
        createArchPath([-1.5, -48, 3, 7]) +
        createArchPath([-1.5, -85, 3, 6]),
      WARM_LIGHT,
    ),
    drawRect([-6.5, -111, 13, 15], { vertical: [WHITE_LIGHT, WARM_LIGHT] }),
    fillPath('M-8-90L-13-94V-96H13V-94L8-90zM-9-110Q-7-118 0-120Q7-118 9-110z', '#1A2138'),
    strokePath('M-12-96v-5h24v5M-6.5-96v-15M6.5-96v-15M-2-96v-5M2-96v-5M0-120v-6', '#1A2138', 0.9),
    drawGlow([0, -104], 30, WARM_LIGHT, 0.75),
  );
}

export function drawCabin(
  [x, y]: Point,
  scale: number,
  wallColor: string,
  lightColor = WARM_LIGHT,
): string {
  return transformGroup(
    { x, y, scale },
    drawRect([14, -41, 5, 14], SILHOUETTE),
    fillPath('M-26 0V-19L-10-35L6-19V0z', wallColor),
    drawRect([6, -19, 26, 19], wallColor),
    drawRect([6, -19, 26, 19], SILHOUETTE, 0.45),
    strokePath('M-26-4H32M-26-8H32M-26-12H32M-26-16H32M-24-20H4M-20-24H0', SILHOUETTE, 0.4, 0.45),
    fillPath('M-10-37H21L36-18H8z', { vertical: ['#2E3B58', '#141D30'] }),
    strokePath('M-29-17L-10-36L8-18', '#66739A', 1.4),
    drawGlow([-8, -9], 34, lightColor, 0.35),
    fillPath(
      `M-21-15h10v8h-10zM-6-15h7V0h-7zM13-14h12v7H13z${createArchPath([-12.5, -28, 5, 6])}`,
      lightColor,
    ),
    strokePath('M-16-15v8M-21-11h10M19-14v7M13-10.5h12', SILHOUETTE, 0.6),
  );
}
