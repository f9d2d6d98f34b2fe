import { ACCENT, WARM_LIGHT } from '../palette';
import { drawBeacon, drawFacade, drawQuay, drawSkyline } from '../primitives/buildings';
import { drawGlow, drawRect, fillPath, strokePath, transformGroup } from '../primitives/svg';
import type { Scene } from '../scene';

function drawCnTower(x: number): string {
  return transformGroup(
    { x },
    fillPath('M-10 0Q-4.5-60-3.2-128H3.2Q4.5-60 10 0z', {
      horizontal: ['#6A7398', '#27365A', '#182644'],
    }),
    fillPath('M-2.2-138L-1.7-170L-.9-172V-188L-.3-206h.6L.9-188V-172L1.7-170L2.2-138z', '#8792B4'),
    drawGlow([0, -132], 30, ACCENT, 0.3),
    fillPath(
      'M-4-122Q-11-123-10-128L-12.5-131V-135L-9-137V-140H-5V-144H5V-140H9V-137L12.5-135V-131L10-128Q11-123 4-122z',
      '#1C2A4A',
    ),
    strokePath('M-8.5-125.5H8.5', '#A5F1FA', 2.4),
    strokePath('M-11.5-133H11.5M-8-138H8', WARM_LIGHT, 1),
    strokePath('M-2-166H2', '#C4CDE6', 4),
    drawRect([-0.6, -121, 1.2, 118], { vertical: [ACCENT, '#B78CFF'] }),
    drawBeacon([0, -205]),
  );
}

function drawStadium(x: number): string {
  return transformGroup(
    { x },
    drawGlow([0, -22], 54, '#7FA8FF', 0.35, 1.7),
    fillPath('M-40-16C-30-44 30-44 40-16z', { vertical: ['#D5DDF8', '#6C84CC'] }),
    strokePath('M-30-16C-22-39 22-39 30-16M-18-16C-12-31 12-31 18-16', '#44579A', 0.7),
    drawRect([-42, -17, 84, 17], '#1A2845'),
    strokePath('M-40-14H40', '#8FC2FF', 1, 0.8),
  );
}

export const toronto: Scene = {
  skyColors: ['#081324', '#0F2442', '#21426E', '#5E6A9A', '#D68F86', '#FBC48C'],
  cloudColor: '#F7A592',
  sunX: 130,
  drawLayers: (random) => [
    drawSkyline(random, {
      paint: { vertical: ['#5E6492', '#A07F94'] },
      maxHeight: 84,
      litRatio: 0.04,
    }),
    drawSkyline(random, {
      paint: { vertical: ['#2C3F66', '#47507A'] },
      maxHeight: 126,
      startX: 140,
    }),
    drawFacade(
      random,
      'M244 0V-138h3v-4h20v4h3V0z',
      [244, -138, 26, 138],
      { vertical: ['#45557F', '#24345A'] },
      0.32,
    ),
    strokePath('M252-142v-16M261-142v-11', '#45557F', 0.8),
    drawFacade(random, 'M186 0V-88Q186-112 206-122Q200-70 206 0z', [186, -120, 20, 120], '#22375C'),
    drawSkyline(random, { paint: '#192945', maxHeight: 76, startX: 128 }),
    drawCnTower(108),
    drawStadium(52),
    drawSkyline(random, { paint: '#0F1B2E', maxHeight: 30, startX: 92, litRatio: 0.3 }),
    drawQuay(random),
  ],
};
