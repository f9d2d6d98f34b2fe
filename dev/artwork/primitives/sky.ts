import { WHITE_LIGHT } from '../palette';
import { SCENE_WIDTH, type Scene } from '../scene';
import type { Random } from './random';
import {
  type Box,
  drawCircle,
  drawGlow,
  drawRect,
  drawSeries,
  fillPath,
  maskGroup,
  type Point,
  transformGroup,
} from './svg';

export function drawStars(random: Random, [x, y, width, height]: Box, count: number): string {
  return drawSeries(count, () => {
    const depthRatio = random();
    const center: Point = [x + random(0, width), y + depthRatio * height];
    return drawCircle(
      center,
      0.3 + random() ** 4 * 0.55,
      '#EAF2FF',
      random(0.2, 0.9) * (1 - depthRatio * 0.8),
    );
  });
}

export function drawCrescent([x, y]: Point, radius: number): string {
  return transformGroup(
    { x, y, scale: radius / 10, rotation: 28 },
    drawGlow([2, 1], 42, '#DDE8FF', 0.14),
    fillPath('M0-10A10 10 0 0 1 0 10A11.6 11.6 0 0 0 0-10z', WHITE_LIGHT),
  );
}

export function drawSun(center: Point, radius: number): string {
  return (
    drawGlow(center, radius * 5, '#FFC98A', 0.6) +
    drawCircle(center, radius, { vertical: ['#FFF8E0', '#FFD391'] })
  );
}

function drawCloudLayer(
  random: Random,
  color: string,
  frequency: string,
  maskColors: string[],
): string {
  const seed = Math.floor(random(1, 9999));
  const box: Box = [0, -230, SCENE_WIDTH, 230];
  const filter = `<filter id="clouds-${seed}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="${seed}"/>
    <feComponentTransfer><feFuncA type="table" tableValues="0 0 0 0 0 0.04 0.42 0.85 1 1 1"/></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in"/>
  </filter>`;
  return (
    filter +
    maskGroup(
      drawRect(box, { vertical: maskColors }),
      `<g filter="url(#clouds-${seed})">${drawRect(box, color)}</g>`,
    )
  );
}

export function drawSky(random: Random, scene: Scene, height: number): string {
  return [
    drawRect([0, -height, SCENE_WIDTH, height], { vertical: scene.skyColors }),
    drawStars(random, [0, -height, SCENE_WIDTH, height * 0.55], 70),
    drawGlow([scene.sunX, 0], 300, scene.cloudColor, 0.5, 1.8),
    drawCloudLayer(random, '#232848', '.005 .05', ['#000', '#333', '#444', '#333', '#000']),
    drawCloudLayer(random, scene.cloudColor, '.006 .042', ['#000', '#333', '#999', '#ddd', '#aaa']),
    drawGlow([scene.sunX, 0], 190, '#FFE2AE', 0.75, 2.4),
  ].join('');
}
