// Renders assets/. Usage: npx tsx dev/artwork/render.ts [id ...]; without ids, renders every image.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { APP_MARKS } from './app-mark';
import { renderBackdrop } from './backdrop';
import { ILLUSTRATIONS } from './illustrations';
import { renderVignette } from './illustrations/vignette';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

/** App Store Connect rejects an icon that has an alpha channel. */
function renderAppMark(id: string, svg: Buffer): Promise<Buffer> {
  const image = id === 'icon' ? sharp(svg).removeAlpha() : sharp(svg);
  return image.png({ compressionLevel: 9 }).toBuffer();
}

const assets = [
  ...Object.entries(SCENES).map(([id, scene]) => ({
    id,
    file: `backdrops/${id}.webp`,
    render: () => renderBackdrop(id, scene),
  })),
  ...Object.entries(ILLUSTRATIONS).map(([id, vignette]) => ({
    id,
    file: `illustrations/${id}.webp`,
    render: () => renderVignette(id, vignette),
  })),
  ...Object.entries(APP_MARKS).map(([id, svg]) => ({
    id,
    file: `${id}.png`,
    render: () => renderAppMark(id, svg),
  })),
];

async function renderAssets(ids: string[]): Promise<void> {
  const unknownIds = ids.filter((id) => !assets.some((asset) => asset.id === id));
  if (unknownIds.length > 0) throw new Error(`Unknown asset ids: ${unknownIds.join(', ')}`);

  for (const { file, render } of assets.filter(({ id }) => ids.length === 0 || ids.includes(id))) {
    const image = await render();
    const outputPath = path.join(OUTPUT_DIRECTORY, file);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, image);
    console.log(`${file}: ${Math.round(image.length / 1000)} kB`);
  }
}

void renderAssets(process.argv.slice(2));
