import { hash } from 'node:crypto';

export type Point = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];

/** A solid color, or evenly spaced gradient stops from top to bottom or from left to right. */
export type Paint = string | { vertical: string[] } | { horizontal: string[] };

/** Equal definitions get equal ids, so a shape can inline its definition without conflicts. */
function createId(definition: string): string {
  return `id-${hash('sha1', definition).slice(0, 12)}`;
}

function drawElement(tag: string, attributes: string, paint: Paint, opacity: number): string {
  const drawWithFill = (fill: string) =>
    `<${tag} ${attributes} fill="${fill}" fill-opacity="${opacity}" fill-rule="evenodd"/>`;
  if (typeof paint === 'string') return drawWithFill(paint);

  const colors = 'vertical' in paint ? paint.vertical : paint.horizontal;
  const direction = 'vertical' in paint ? 'x2="0" y2="1"' : 'x2="1" y2="0"';
  const stops = colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('');
  const id = createId(direction + stops);
  return `<linearGradient id="${id}" ${direction}>${stops}</linearGradient>${drawWithFill(`url(#${id})`)}`;
}

export function fillPath(path: string, paint: Paint, opacity = 1): string {
  return drawElement('path', `d="${path}"`, paint, opacity);
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawRect([x, y, width, height]: Box, paint: Paint, opacity = 1): string {
  return fillPath(`M${x} ${y}h${width}v${height}h${-width}z`, paint, opacity);
}

export function drawCircle([x, y]: Point, radius: number, paint: Paint, opacity = 1): string {
  return drawElement('circle', `cx="${x}" cy="${y}" r="${radius}"`, paint, opacity);
}

/** Draws an ellipse with Gaussian falloff; `aspectRatio` is its width divided by its height. */
export function drawGlow(
  [x, y]: Point,
  radius: number,
  color: string,
  opacity: number,
  aspectRatio = 1,
): string {
  const stops = drawSeries(13, (_, ratio) => {
    const alpha = Math.exp(-3 * ratio ** 2) * (1 - ratio ** 2);
    return `<stop offset="${ratio}" stop-color="${color}" stop-opacity="${alpha}"/>`;
  });
  const id = createId(stops);
  return `<radialGradient id="${id}">${stops}</radialGradient><ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius / aspectRatio}" fill="url(#${id})" fill-opacity="${opacity}"/>`;
}

/** Calls `drawItem` `count` times; `ratio` runs from 0 to 1 inclusive. */
export function drawSeries(
  count: number,
  drawItem: (index: number, ratio: number) => string,
): string {
  return Array.from({ length: count }, (_, index) =>
    drawItem(index, index / Math.max(count - 1, 1)),
  ).join('');
}

export function transformGroup(
  { x = 0, y = 0, scale = 1, rotation = 0 },
  ...children: string[]
): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${children.join('')}</g>`;
}

/** Draws `children` and their mirror image about x = 0. */
export function mirrorGroup(...children: string[]): string {
  const markup = children.join('');
  return `${markup}<g transform="scale(-1 1)">${markup}</g>`;
}

export function clipGroup(path: string, ...children: string[]): string {
  const id = createId(path);
  return `<clipPath id="${id}"><path d="${path}" clip-rule="evenodd"/></clipPath><g clip-path="url(#${id})">${children.join('')}</g>`;
}

export function maskGroup(mask: string, ...children: string[]): string {
  const id = createId(mask);
  return `<mask id="${id}">${mask}</mask><g mask="url(#${id})">${children.join('')}</g>`;
}

export function blurGroup(deviation: number, ...children: string[]): string {
  const id = `blur-${deviation}`;
  return `<filter id="${id}" x="-0.5" y="-0.5" width="2" height="2" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#${id})">${children.join('')}</g>`;
}

export function createPolygonPath(points: Point[]): string {
  return `M${points.join(' ')}z`;
}

export function createCirclePath([x, y]: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function createArchPath([x, y, width, height]: Box): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`;
}

export function createDocument(viewBox: Box, scale: number, ...children: string[]): Buffer {
  const [, , width, height] = viewBox;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}" width="${width * scale}" height="${height * scale}">${children.join('')}</svg>`,
  );
}
