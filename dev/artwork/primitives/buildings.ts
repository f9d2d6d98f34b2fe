import { LAMP_GLOW, SILHOUETTE, WARM_LIGHT, WHITE_LIGHT } from '../palette';
import { SCENE_WIDTH } from '../scene';
import { interpolate, type Random } from './random';
import {
  type Box,
  clipGroup,
  createArchPath,
  drawCircle,
  drawGlow,
  drawRect,
  drawSeries,
  fillPath,
  type Paint,
  type Point,
  strokePath,
  transformGroup,
} from './svg';

export function drawLight(center: Point, radius = 0.9, glowColor = LAMP_GLOW): string {
  return drawGlow(center, radius * 7, glowColor, 0.6) + drawCircle(center, radius, WHITE_LIGHT);
}

export function drawBeacon(center: Point): string {
  return drawGlow(center, 6, '#FF5C6C', 0.7) + drawCircle(center, 1, '#FFA3A3');
}

export function drawWindows(random: Random, [x, y, width, height]: Box, litRatio: number): string {
  const columnCount = Math.floor((width - 1.5) / 2.6);
  const left = x + (width - columnCount * 2.6 + 1) / 2;
  return drawSeries(Math.floor((height - 3) / 3.6), (row) => {
    const rowLitRatio = litRatio * (random() < 0.22 ? 3 : 0.55);
    const color = random() < 0.84 ? WARM_LIGHT : '#C4E8FF';
    return drawSeries(columnCount, (column) => {
      const pane: Box = [left + column * 2.6, y + 3 + row * 3.6, 1.6, 1.5];
      return random() < rowLitRatio ? drawRect(pane, color, random(0.35, 1)) : '';
    });
  });
}

/** Fills `outline` with side lighting and windows; `bounds` must enclose the occupied floors. */
export function drawFacade(
  random: Random,
  outline: string,
  bounds: Box,
  paint: Paint,
  litRatio = 0.24,
): string {
  const [x, y, width, height] = bounds;
  return (
    fillPath(outline, paint) +
    clipGroup(
      outline,
      drawRect([x, y - 40, width * 0.34, height + 40], { vertical: ['#FFD0B033', '#FFD0B008'] }),
      drawWindows(random, bounds, litRatio),
    )
  );
}

interface SkylineOptions {
  paint: Paint;
  maxHeight: number;
  litRatio?: number;
  startX?: number;
  endX?: number;
}

export function drawSkyline(
  random: Random,
  { paint, maxHeight, litRatio = 0.24, startX = -6, endX = SCENE_WIDTH }: SkylineOptions,
): string {
  let markup = '';
  for (let x = startX; x < endX;) {
    const width = random(11, 23);
    const envelope = 0.55 + 0.45 * Math.sin((Math.PI * (x - startX)) / (endX - startX));
    const height = maxHeight * envelope * random(0.42, 1);
    const inset = width * random(0.1, 0.35);
    const roofHeight = random() < 0.6 ? random(1.5, 5) : 0;
    const outline = `M${x} 0V${-height}h${inset}v${-roofHeight}h${width - 2 * inset}v${roofHeight}h${inset}V0z`;
    if (random() < 0.2) markup += drawRect([x + width / 2, -height - 12, 0.6, 12], paint);
    markup += drawFacade(random, outline, [x, -height, width, height], paint, litRatio);
    x += width + random(-2, 1.5);
  }
  return markup;
}

export function drawQuay(random: Random, startX = 0, endX = SCENE_WIDTH): string {
  return (
    drawRect([startX, -3.5, endX - startX, 3.5], SILHOUETTE) +
    drawSeries(Math.round((endX - startX) / 17), (_, ratio) =>
      drawLight([interpolate(startX + 6, endX - 6, ratio) + random(-5, 5), -5], random(0.6, 1.1)),
    )
  );
}

/** Draws cross-braced panels between `levels`, each a right-edge point mirrored about x = 0. */
export function drawLattice(levels: Point[], color: string, lineWidth: number): string {
  const panels = levels.map(([x, y], index) => {
    const [nextX, nextY] = levels[index + 1] ?? [x, y];
    return `M${-x} ${y}H${x}L${-nextX} ${nextY}L${-x} ${y}L${nextX} ${nextY}L${x} ${y}`;
  });
  return strokePath(panels.join(''), color, lineWidth);
}

/** Draws `count` evenly spaced round-headed openings that span `bounds`. */
export function drawArcade(
  [x, y, width, height]: Box,
  count: number,
  paint: Paint,
  opacity = 1,
): string {
  const pitch = width / count;
  return drawSeries(count, (index) =>
    fillPath(createArchPath([x + pitch * (index + 0.22), y, pitch * 0.56, height]), paint, opacity),
  );
}

/** Draws a low arched bridge with a lamp above each pier. */
export function drawArchBridge(
  [x, y, width, height]: Box,
  spanCount: number,
  paint: Paint,
): string {
  const span = width / spanCount;
  return drawSeries(spanCount, (index) => {
    const arch = `M3 0A${span / 2 - 3} ${height - 4} 0 0 1 ${span - 3} 0`;
    return transformGroup(
      { x: x + index * span, y: y + height },
      fillPath(`${arch}H${span + 0.3}V${-height}H0V0z`, paint),
      strokePath(arch, WARM_LIGHT, 0.9, 0.85),
      strokePath(`M0 ${-height}v-7M0 ${-height - 2}h${span}`, SILHOUETTE, 0.7),
      drawLight([0, -height - 8], 1.2),
    );
  });
}
