import sharp from 'sharp';

import { BACKGROUND } from './palette';
import { createRandom } from './primitives/random';
import { drawSky } from './primitives/sky';
import { createDocument, drawRect } from './primitives/svg';
import { renderReflection } from './reflection';
import { HOME_LAYOUT, type Layout, type Scene, SCENE_HEIGHT, SCENE_WIDTH } from './scene';

const SCALE = 2.5;
const MAX_FILE_BYTES = 120_000;
const WEBP_QUALITIES = [95, 92, 89, 86, 82, 78];

/** Passes through navy, because warm reflections turn brown under a neutral gray. */
const FADE_COLORS = [
  '#0C1C4000',
  '#0C1C4050',
  '#0C1B388C',
  '#0C192EB8',
  '#0D1725D8',
  '#0D151EEC',
  '#0E141AF8',
  BACKGROUND,
  BACKGROUND,
];

function drawFade({ horizonY, fadeStartY, fadeEndY }: Layout): string {
  return (
    drawRect([0, fadeStartY - horizonY, SCENE_WIDTH, fadeEndY - fadeStartY], {
      vertical: FADE_COLORS,
    }) + drawRect([0, fadeEndY - horizonY, SCENE_WIDTH, SCENE_HEIGHT], BACKGROUND)
  );
}

/** Encodes at the highest quality that fits MAX_FILE_BYTES, which minimizes gradient banding. */
async function encodeWebp(id: string, png: Buffer): Promise<Buffer> {
  for (const quality of WEBP_QUALITIES) {
    const webp = await sharp(png).removeAlpha().webp({ quality, smartSubsample: true }).toBuffer();
    if (webp.length <= MAX_FILE_BYTES) return webp;
  }
  throw new Error(
    `Backdrop ${id} exceeds ${MAX_FILE_BYTES} bytes at quality ${WEBP_QUALITIES.at(-1)}`,
  );
}

export async function renderBackdrop(id: string, scene: Scene): Promise<Buffer> {
  const random = createRandom(id);
  const layout = scene.layout ?? HOME_LAYOUT;
  const { horizonY, fadeEndY } = layout;
  const width = SCENE_WIDTH * SCALE;
  const horizonRow = horizonY * SCALE;

  const landscape = createDocument(
    [0, -horizonY, SCENE_WIDTH, horizonY],
    SCALE,
    drawSky(random, scene, horizonY),
    ...scene.drawLayers(random),
  );
  const pixels = await sharp(landscape).removeAlpha().raw().toBuffer();
  const water = renderReflection(
    { pixels, width, height: horizonRow },
    (fadeEndY - horizonY) * SCALE,
    SCALE,
  );
  const overlay = createDocument(
    [0, -horizonY, SCENE_WIDTH, SCENE_HEIGHT],
    SCALE,
    ...(scene.drawForeground?.(random) ?? []),
    drawFade(layout),
  );

  const png = await sharp({
    create: { width, height: SCENE_HEIGHT * SCALE, channels: 3, background: BACKGROUND },
  })
    .composite([
      {
        input: Buffer.concat([pixels, water.pixels]),
        raw: { width, height: horizonRow + water.height, channels: 3 },
        top: 0,
        left: 0,
      },
      { input: overlay },
    ])
    .png({ compressionLevel: 0 })
    .toBuffer();
  return encodeWebp(id, png);
}
