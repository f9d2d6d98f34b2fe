import { ACCENT } from './palette';
import {
  type Box,
  clipGroup,
  createCirclePath,
  createDocument,
  drawGlow,
  drawRect,
  fillPath,
  strokePath,
  transformGroup,
} from './primitives/svg';

const VIEW_BOX: Box = [-50, -50, 100, 100];
const DISC_PATH = createCirclePath([0, 0], 50);
const SUN_PATH = 'M-29 2A29 29 0 0 1 29 2z';
const ROAD_PATH =
  'M-4 2C-17 6-19 12-5 17.5C9 23-10 33-42 50H14C38 33 36 20 12 13.5C-2 9.8-4 6 5 2z';

/** Keeps the disc inside the adaptive icon's safe zone, a circle of 66/108 of the canvas. */
const ADAPTIVE_SCALE = 0.6;

function drawLandscape(): string {
  return [
    drawRect([-50, -50, 100, 53], { vertical: ['#101A3E', '#2F2F6E', '#93497F'] }),
    drawGlow([0, 2], 62, '#FF8A7A', 0.6, 1.35),
    fillPath(SUN_PATH, { vertical: ['#FFEDB8', '#FFC27E', '#FF8F78'] }),
    drawRect([-50, 2, 100, 48], { vertical: ['#172748', '#0D1828'] }),
    drawGlow([0, 28], 52, ACCENT, 0.16, 2),
    fillPath(ROAD_PATH, { vertical: ['#FFF1D6', '#96E9F3', ACCENT, '#2FB0D4'] }),
  ].join('');
}

function drawColorMark(scale: number): string {
  return transformGroup({ scale }, clipGroup(DISC_PATH, drawLandscape()));
}

function drawWhiteMark(scale: number): string {
  return transformGroup(
    { scale },
    clipGroup(
      DISC_PATH,
      fillPath(SUN_PATH, '#FFF'),
      fillPath(ROAD_PATH, '#FFF'),
      strokePath('M-50 0H50', '#FFF', 5),
      strokePath(DISC_PATH, '#FFF', 12),
    ),
  );
}

export const APP_MARKS: Record<string, Buffer> = {
  icon: createDocument(VIEW_BOX, 10.24, drawLandscape()),
  'adaptive-icon': createDocument(VIEW_BOX, 10.24, drawColorMark(ADAPTIVE_SCALE)),
  'monochrome-icon': createDocument(VIEW_BOX, 10.24, drawWhiteMark(0.48)),
  'notification-icon': createDocument(VIEW_BOX, 0.96, drawWhiteMark(0.9)),
  'splash-icon': createDocument(VIEW_BOX, 10.24, drawColorMark(0.9)),
};
