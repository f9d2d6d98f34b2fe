import { createRandom, interpolate } from './primitives/random';

export interface RgbImage {
  pixels: Buffer;
  width: number;
  height: number;
}

const CHANNEL_COUNT = 3;
const NOISE_SIZE = 256;
const SAMPLE_COUNT = 10;
/** Red, green and blue response: midtones darken toward blue while highlights stay warm. */
const CHANNEL_RESPONSES = [
  { gain: 232, gamma: 1.35 },
  { gain: 208, gamma: 1.25 },
  { gain: 188, gamma: 1.05 },
];

const random = createRandom('water');
const noiseGrid = Array.from({ length: NOISE_SIZE ** 2 }, () => random(-1, 1));

/** Smooth value noise in [-1, 1] for non-negative `x` and `y`. */
function sampleNoise(x: number, y: number): number {
  const ease = (value: number) => (value % 1) ** 2 * (3 - 2 * (value % 1));
  const readCell = (column: number, row: number) =>
    noiseGrid[(Math.floor(row) % NOISE_SIZE) * NOISE_SIZE + (Math.floor(column) % NOISE_SIZE)] ?? 0;
  return interpolate(
    interpolate(readCell(x, y), readCell(x + 1, y), ease(x)),
    interpolate(readCell(x, y + 1), readCell(x + 1, y + 1), ease(x)),
    ease(y),
  );
}

function clampIndex(value: number, length: number): number {
  return Math.min(Math.max(Math.round(value), 0), length - 1);
}

/** Mirrors `source` about its bottom edge, with waves that grow toward the viewer. */
export function renderReflection(source: RgbImage, height: number, scale: number): RgbImage {
  const { width } = source;
  const pixels = Buffer.alloc(width * height * CHANNEL_COUNT);
  for (let row = 0; row < height; row++) {
    const depth = row / scale;
    const waveY = 64 * Math.log(1 + depth / 55);
    const waveLength = 11 + depth * 0.13;
    for (let column = 0; column < width; column++) {
      const waveX = 100 + (column - width / 2) / scale / waveLength;
      const slope = sampleNoise(waveX, waveY) + 0.5 * sampleNoise(waveX * 0.4, waveY * 0.37 + 90);
      const drift = sampleNoise(waveX * 0.6 + 50, waveY * 1.1) * (1.6 + depth * 0.04);
      const sourceColumn = clampIndex(column + drift * scale, width);
      const altitude = depth * 0.82 + slope * (2 + depth * 0.11);
      const blurLength = 4 + depth * 0.09;
      CHANNEL_RESPONSES.forEach(({ gain, gamma }, channel) => {
        // Averaging squared values keeps small lights bright as they stretch into streaks.
        let energy = 0;
        for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
          const sampleAltitude = altitude + (sample / SAMPLE_COUNT - 0.5) * blurLength;
          const sourceRow = clampIndex(source.height - sampleAltitude * scale, source.height);
          energy +=
            (source.pixels[(sourceRow * width + sourceColumn) * CHANNEL_COUNT + channel] ?? 0) ** 2;
        }
        const reflected = gain * (Math.sqrt(energy / SAMPLE_COUNT) / 255) ** gamma;
        pixels[(row * width + column) * CHANNEL_COUNT + channel] =
          reflected + (7 + 3 * channel) * (1 + slope * 0.5);
      });
    }
  }
  return { pixels, width, height };
}
