import { ACCENT, BACKGROUND } from './palette';
import {
  type Box,
  clipGroup,
  createDocument,
  drawGlow,
  drawRect,
  fillPath,
  type Paint,
  transformGroup,
} from './primitives/svg';

const VIEW_BOX: Box = [-50, -50, 100, 100];
const SUN_PATH = 'M-28-1A28 28 0 0 1 28-1z';
const HORIZON_PATH = 'M-36 2H36a1.5 1.5 0 0 1 0 3H-36a1.5 1.5 0 0 1 0-3z';
const ROAD_PATH = 'M-4 8H4L25 34H-25z';
const ROAD_SEGMENTS_PATH = 'M-30 8h60v4h-60zM-30 14.5h60v7h-60zM-30 24.5h60V34h-60z';

function drawMark(scale: number, sunPaint: Paint, horizonPaint: Paint, roadPaint: Paint): string {
  return transformGroup(
    { y: -2 * scale, scale },
    fillPath(SUN_PATH, sunPaint),
    fillPath(HORIZON_PATH, horizonPaint),
    clipGroup(ROAD_SEGMENTS_PATH, fillPath(ROAD_PATH, roadPaint)),
  );
}

function drawColorMark(scale: number): string {
  return drawMark(scale, { vertical: ['#FFE3A6', '#FFB077', '#F9768A'] }, '#F2F5F6', {
    vertical: ['#C9F6FB', ACCENT, '#35B4D6'],
  });
}

function drawWhiteMark(scale: number): string {
  return drawMark(scale, '#FFF', '#FFF', '#FFF');
}

/** Keeps the mark inside the adaptive icon's safe zone, a circle of 66/108 of the canvas. */
const ADAPTIVE_SCALE = 0.66;

export const APP_MARKS: Record<string, Buffer> = {
  icon: createDocument(
    VIEW_BOX,
    10.24,
    drawRect(VIEW_BOX, { vertical: ['#0C1630', '#182A50', BACKGROUND] }),
    drawRect([-50, -50, 100, 51.5], { vertical: ['#0C1630', '#232C60', '#6A4380'] }),
    drawGlow([0, -6], 54, '#F9768A', 0.4, 1.25),
    drawRect([-50, 1.5, 100, 48.5], { vertical: ['#14243E', BACKGROUND] }),
    drawGlow([0, 22], 42, ACCENT, 0.16, 1.6),
    drawColorMark(1),
  ),
  'adaptive-icon': createDocument(VIEW_BOX, 10.24, drawColorMark(ADAPTIVE_SCALE)),
  'monochrome-icon': createDocument(VIEW_BOX, 10.24, drawWhiteMark(ADAPTIVE_SCALE)),
  'notification-icon': createDocument(VIEW_BOX, 0.96, drawWhiteMark(1.2)),
  'splash-icon': createDocument(VIEW_BOX, 10.24, drawColorMark(1.1)),
};
