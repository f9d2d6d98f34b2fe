import { SILHOUETTE } from '../palette';
import { SCENE_WIDTH } from '../scene';
import { interpolate, type Random } from './random';
import {
  clipGroup,
  createPolygonPath,
  drawCircle,
  drawRect,
  drawSeries,
  fillPath,
  type Paint,
  type Point,
  strokePath,
  transformGroup,
} from './svg';

/** Subdivides a polyline by midpoint displacement; `roughness` is relative to segment length. */
export function roughenLine(
  random: Random,
  points: Point[],
  roughness: number,
  depth = 4,
): Point[] {
  if (depth === 0) return points;
  const subdivided = points.flatMap(([x, y], index): Point[] => {
    const next = points[index + 1];
    if (!next) return [[x, y]];
    const offset = Math.hypot(next[0] - x, next[1] - y) * roughness;
    return [
      [x, y],
      [
        (x + next[0]) / 2 + random(-offset, offset) / 2,
        (y + next[1]) / 2 + random(-offset, offset),
      ],
    ];
  });
  return roughenLine(random, subdivided, roughness, depth - 1);
}

/** `points` must start and end on the horizon. */
export function drawRidge(random: Random, points: Point[], paint: Paint, roughness = 0.08): string {
  return fillPath(createPolygonPath(roughenLine(random, points, roughness)), paint);
}

interface PeakOptions {
  summit: Point;
  halfWidth: number;
  rockColors: string[];
  snowRatio: number;
}

/** Draws tapered shadow facets that descend from random points below `summit`. */
function drawGullies(random: Random, [x, y]: Point, halfWidth: number): string {
  return drawSeries(46, () => {
    const depthRatio = random(0.08, 0.7);
    const side = random(-1, 1);
    const length = -y * random(0.14, 0.3);
    const top: Point = [x + side * halfWidth * depthRatio * 0.85, y * (1 - depthRatio)];
    const bottom: Point = [top[0] + side * length * 0.9, top[1] + length];
    const shoulder: Point = [(top[0] + bottom[0]) / 2 + random(4, 11), top[1] + length * 0.5];
    const facet = roughenLine(random, [top, bottom, shoulder, top], 0.16, 3);
    return fillPath(createPolygonPath(facet), { vertical: ['#262C5C78', '#262C5C18'] });
  });
}

export function drawPeak(
  random: Random,
  { summit, halfWidth, rockColors, snowRatio }: PeakOptions,
): string {
  const [x, y] = summit;
  const outline = createPolygonPath(
    roughenLine(
      random,
      [
        [x - halfWidth, 2],
        [x - halfWidth * 0.4, y * 0.58],
        summit,
        [x + halfWidth * 0.42, y * 0.56],
        [x + halfWidth, 2],
      ],
      0.1,
    ),
  );
  const snowline = Array.from({ length: 25 }, (_, index): Point => [
    x + halfWidth * (index / 12 - 1),
    y * (1 - snowRatio) + (index % 2 ? 1 : -1) * random(0, 20),
  ]);
  const snow = createPolygonPath([
    [x - halfWidth, y - 20],
    ...roughenLine(random, snowline, 0.3, 3),
    [x + halfWidth, y - 20],
  ]);
  const crest = roughenLine(
    random,
    [summit, [x - 7, y * 0.72], [x + 12, y * 0.45], [x - 4, 0]],
    0.2,
  );
  const shadow = createPolygonPath([
    [x, y - 20],
    ...crest,
    [x + halfWidth, 0],
    [x + halfWidth, y - 20],
  ]);
  return (
    fillPath(outline, { vertical: rockColors }) +
    clipGroup(
      outline,
      fillPath(snow, { vertical: ['#FFE4D6', '#D9AEBE'] }, 0.9),
      drawGullies(random, summit, halfWidth),
      fillPath(shadow, { vertical: ['#1C2250A0', '#1C225070', '#1C225010'] }),
    )
  );
}

export function drawPine(random: Random, [x, y]: Point, height: number, color: string): string {
  const tierCount = Math.round(5 + height / 7);
  return (
    drawRect([x - height * 0.012, y - height * 0.8, height * 0.024, height * 0.8], color) +
    drawSeries(tierCount, (_, ratio) => {
      const top = y - height + ratio * height * 0.76;
      const spread = height * interpolate(0.035, 0.21, ratio);
      const drop = height * 0.15;
      return fillPath(
        `M${x} ${top}q${spread * 0.2} ${drop * 0.7} ${spread * random(0.75, 1.2)} ${drop}L${x} ${top + drop * 0.9}L${x - spread * random(0.75, 1.2)} ${top + drop}Q${x - spread * 0.2} ${top + drop * 0.7} ${x} ${top}z`,
        color,
      );
    })
  );
}

/** Tree height changes linearly from `start` to `end`, each given as x and height. */
export function drawForest(random: Random, start: Point, end: Point, color: string): string {
  const spacing = (start[1] + end[1]) / 14;
  return drawSeries(Math.round((end[0] - start[0]) / spacing), (_, ratio) =>
    drawPine(
      random,
      [interpolate(start[0], end[0], ratio) + random(-2, 2), 4],
      interpolate(start[1], end[1], ratio) * random(0.6, 1.1),
      color,
    ),
  );
}

export function drawTreeCrown(
  random: Random,
  [x, y]: Point,
  radius: number,
  color: string,
): string {
  return drawSeries(90, () => {
    const angle = random(0, 2 * Math.PI);
    const distance = radius * Math.sqrt(random());
    return drawCircle(
      [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance * 0.8],
      radius * random(0.1, 0.28),
      color,
    );
  });
}

export function drawTreeLine(
  random: Random,
  startX: number,
  endX: number,
  color = SILHOUETTE,
): string {
  return drawSeries(Math.round((endX - startX) / 9), (_, ratio) =>
    drawTreeCrown(random, [interpolate(startX, endX, ratio), random(-10, -5)], random(5, 9), color),
  );
}

export function drawPalm(random: Random, x: number, height: number, lean: number): string {
  return (
    strokePath(`M${x} 0q0 ${-height / 2} ${lean} ${-height}`, SILHOUETTE, height / 30) +
    drawSeries(11, (index, ratio) =>
      transformGroup(
        {
          x: x + lean,
          y: -height,
          scale: (height / 60) * random(0.85, 1.1),
          rotation: interpolate(-235, 55, ratio),
        },
        fillPath(index < 6 ? 'M0 0Q11 8 22-4Q11 2 0 0z' : 'M0 0Q11-8 22 4Q11-2 0 0z', SILHOUETTE),
      ),
    )
  );
}

export function drawHaze(color: string, height: number, opacity: number): string {
  return drawRect(
    [0, -height, SCENE_WIDTH, height],
    { vertical: [`${color}00`, `${color}55`, color] },
    opacity,
  );
}

export function drawBirds(random: Random, [x, y]: Point): string {
  return drawSeries(5, (index) =>
    transformGroup(
      { x: x + index * 9, y: y + random(-9, 9), scale: random(0.55, 1), rotation: random(-18, 18) },
      strokePath('M-4-1Q-2-2.5 0 0Q2-2.5 4-1', SILHOUETTE, 0.7, 0.75),
    ),
  );
}
