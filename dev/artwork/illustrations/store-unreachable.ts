import { ACCENT, SILHOUETTE, WARM_LIGHT } from '../palette';
import { drawLight, drawSkyline } from '../primitives/buildings';
import { drawCrescent } from '../primitives/sky';
import { createCirclePath, drawRect, drawSeries, fillPath, strokePath } from '../primitives/svg';
import type { Vignette } from './vignette';

function drawAwning(): string {
  return drawSeries(7, (index) =>
    fillPath(
      `M${-31.5 + index * 9} -50h9L${-27.5 + index * 11} -36a5.5 5.5 0 0 1-11 0z`,
      index % 2 ? '#E8F4F6' : ACCENT,
    ),
  );
}

export const storeUnreachable: Vignette = {
  skyColors: ['#161936', '#33346A', '#8A5A84', '#F2A583'],
  drawLayers: (random) => [
    drawCrescent([30, -72], 7),
    drawSkyline(random, { paint: '#393A68', maxHeight: 40, startX: -72, endX: 70, litRatio: 0.12 }),
    strokePath('M-70 4H70M-48 4v12M-16 4v14M16 4v14M48 4v12', SILHOUETTE, 4),
  ],
  drawSubject: () => [
    drawRect([-32, -56, 64, 58], { vertical: ['#2A3858', '#172238'] }),
    strokePath('M-33-56H33', '#5A6A92', 3),
    drawRect([-26, -36, 52, 34], { vertical: ['#33405E', '#5B6988'] }),
    drawSeries(8, (index) => strokePath(`M-26 ${-30 + index * 3.6}h52`, '#172238', 0.7)),
    drawAwning(),
    strokePath('M-3.5-17v-3a3.5 3.5 0 0 1 7 0v3', WARM_LIGHT, 1.6),
    fillPath(`M-6-17H6v10H-6z${createCirclePath([0, -12], 1.4)}`, WARM_LIGHT),
    strokePath('M-50 2V-34', SILHOUETTE, 1.6),
    drawLight([-50, -36], 2.4),
  ],
};
