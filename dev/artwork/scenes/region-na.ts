import { SILHOUETTE } from '../palette';
import { drawForest, drawHaze, drawPeak } from '../primitives/nature';
import type { Scene } from '../scene';

export const regionNa: Scene = {
  skyColors: ['#081324', '#102444', '#24446E', '#62709C', '#D49A98', '#FBCB9C'],
  cloudColor: '#F7B0A0',
  sunX: 60,
  drawLayers: (random) => [
    drawPeak(random, {
      summit: [92, -118],
      halfWidth: 130,
      rockColors: ['#6A6C9C', '#B090A4'],
      snowRatio: 0.36,
    }),
    drawPeak(random, {
      summit: [334, -132],
      halfWidth: 130,
      rockColors: ['#5A6092', '#9482A2'],
      snowRatio: 0.36,
    }),
    drawPeak(random, {
      summit: [212, -168],
      halfWidth: 160,
      rockColors: ['#5C5C8C', '#424E7A'],
      snowRatio: 0.42,
    }),
    drawHaze('#C8A4B4', 64, 0.6),
    drawForest(random, [0, 26], [390, 20], '#364668'),
    drawForest(random, [0, 60], [160, 14], '#1A2C44'),
    drawForest(random, [250, 14], [390, 56], '#1A2C44'),
    drawForest(random, [-4, 112], [76, 40], SILHOUETTE),
    drawForest(random, [336, 40], [394, 98], SILHOUETTE),
  ],
};
