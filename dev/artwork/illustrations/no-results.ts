import { ACCENT, WARM_LIGHT } from '../palette';
import { drawSkyline } from '../primitives/buildings';
import { drawBirds } from '../primitives/nature';
import { clipGroup, createCirclePath, drawRect, strokePath } from '../primitives/svg';
import type { Vignette } from './vignette';

const LENS_PATH = createCirclePath([-4, -34], 29);

export const noResults: Vignette = {
  skyColors: ['#0F1E36', '#1F4468', '#5D7C9C', '#F3C096'],
  drawLayers: (random) => [
    drawSkyline(random, { paint: '#2A3D5E', maxHeight: 30, startX: -72, endX: -36 }),
    drawSkyline(random, { paint: '#2A3D5E', maxHeight: 30, startX: 30, endX: 70 }),
  ],
  drawSubject: (random) => [
    clipGroup(
      LENS_PATH,
      drawRect([-36, -66, 64, 46], { vertical: ['#2C5A86', '#8E94B0', '#FFD2A0'] }),
      drawRect([-36, -20, 64, 18], { vertical: ['#4C6A90', '#1D3450'] }),
      drawBirds(random, [-20, -38]),
      strokePath('M-16-16H8M-10-12H3', WARM_LIGHT, 0.8, 0.7),
    ),
    strokePath('M17-13L28-2', ACCENT, 4),
    strokePath('M28-2L56 26', '#2FA6C2', 9),
    strokePath(LENS_PATH, ACCENT, 4.5),
    strokePath('M-26-39a23 23 0 0 1 16-17', '#FFFFFF', 2, 0.6),
  ],
};
