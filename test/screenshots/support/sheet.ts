import sharp from 'sharp';

import { colors } from '../../../src/ui/theme';
import type { Display } from '../variants';

export type Frame = { path: string; display: Display; caption?: string };

const GAP = 28;
const BACKGROUND_COLOR = '#05090B';

/** Covers the screenshot's corners, and draws the outline, the system bars and the caption. */
function drawFrame({ display: { width, height, insets }, caption = '' }: Frame): string {
  const cornerRadius = insets.top;
  const barCenter = insets.top / 2 + 4;
  const signalBars = [4, 6, 9, 12].map(
    (barHeight, index) =>
      `<rect x="${width - 86 + 5 * index}" y="${barCenter + 2 - barHeight}" width="3" height="${barHeight}" rx="1"/>`,
  );
  const homeIndicator = `<rect x="${width / 2 - 67}" y="${height - 13}" width="134" height="5" rx="2.5" opacity="0.6"/>`;
  return `
    <svg width="${width}" height="${height}" fill="none">
      <rect x="-10" y="-10" width="${width + 20}" height="${height + 20}" rx="${cornerRadius + 10}" stroke="${BACKGROUND_COLOR}" stroke-width="20"/>
      <rect width="${width}" height="${height}" rx="${cornerRadius}" stroke="${colors.surfaceRaised}" stroke-width="2.5"/>
    </svg>
    <g fill="${colors.text}" font-family="Inter, sans-serif" font-size="15" text-anchor="middle">
      <text x="58" y="${barCenter + 2}" font-weight="600">9:41</text>
      ${signalBars.join('')}
      <rect x="${width - 58}" y="${barCenter - 10}" width="24" height="12" rx="4"/>
      ${insets.bottom > 0 ? homeIndicator : ''}
      <text x="${width / 2}" y="${height + 17}">${caption}</text>
    </g>`;
}

/** Arranges screenshots of one display in a grid of rounded frames. */
export async function writeSheet(outputPath: string, frames: Frame[], columnCount: number) {
  const cellWidth = frames[0].display.width + GAP;
  const cellHeight = frames[0].display.height + GAP;
  const width = GAP + columnCount * cellWidth;
  const height = GAP + Math.ceil(frames.length / columnCount) * cellHeight;
  const layers = frames.map((frame, index) => ({
    input: frame.path,
    left: GAP + (index % columnCount) * cellWidth,
    top: GAP + Math.floor(index / columnCount) * cellHeight,
  }));
  const overlays = layers.map(
    ({ left, top }, index) =>
      `<g transform="translate(${left} ${top})">${drawFrame(frames[index])}</g>`,
  );
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${overlays.join('')}</svg>`;

  await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite([...layers, { input: Buffer.from(overlay) }])
    .webp({ quality: 90, smartSubsample: true, force: false })
    .toFile(outputPath);
}
