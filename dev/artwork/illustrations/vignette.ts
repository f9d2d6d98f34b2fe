import sharp from 'sharp';

import { ACCENT } from '../palette';
import { createRandom, type Random } from '../primitives/random';
import { drawStars } from '../primitives/sky';
import {
  clipGroup,
  createCirclePath,
  createDocument,
  drawGlow,
  drawRect,
  drawSeries,
  strokePath,
  transformGroup,
} from '../primitives/svg';

/** Coordinates are points, with the origin at the center of the horizon. */
export interface Vignette {
  skyColors: string[];
  /** Layers clipped to the circular frame. */
  drawLayers(random: Random): string[];
  /** Layers that may overlap the frame. */
  drawSubject(random: Random): string[];
}

function drawWater(random: Random, glowColor: string): string {
  return (
    drawRect([-70, 0, 140, 44], { vertical: ['#25395A', '#111C29'] }) +
    drawGlow([0, 0], 66, glowColor, 0.4, 2.6) +
    drawSeries(16, (_, ratio) =>
      strokePath(
        `M${random(-52, 36)} ${3 + ratio * 32}h${random(6, 22)}`,
        glowColor,
        0.7,
        0.5 - ratio * 0.4,
      ),
    )
  );
}

export function renderVignette(id: string, vignette: Vignette): Promise<Buffer> {
  const random = createRandom(id);
  const frame = createCirclePath([0, -26], 68);
  const svg = createDocument(
    [-100, -80, 200, 160],
    3,
    transformGroup(
      { y: 26 },
      strokePath(createCirclePath([0, -26], 75), ACCENT, 1, 0.14),
      clipGroup(
        frame,
        drawRect([-70, -95, 140, 95], { vertical: vignette.skyColors }),
        drawStars(random, [-66, -92, 132, 60], 34),
        drawWater(random, vignette.skyColors.at(-1) ?? ACCENT),
        ...vignette.drawLayers(random),
      ),
      strokePath(frame, '#FFFFFF', 0.8, 0.12),
      ...vignette.drawSubject(random),
    ),
  );
  return sharp(svg).webp({ quality: 94, alphaQuality: 100, smartSubsample: true }).toBuffer();
}
