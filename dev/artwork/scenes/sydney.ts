import { WARM_LIGHT } from '../palette';
import { drawArcade, drawBeacon, drawLight, drawQuay, drawSkyline } from '../primitives/buildings';
import { drawSailboat } from '../primitives/coast';
import {
  drawGlow,
  drawRect,
  drawSeries,
  fillPath,
  mirrorGroup,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import type { Scene } from '../scene';

function drawHarbourBridge(x: number): string {
  const steel = '#1C2746';
  const getUpperY = (ratio: number) => -142 + 74 * ratio ** 2;
  const getLowerY = (ratio: number) => -124 + 112 * ratio ** 2;
  const panelCount = 12;
  const halfSpan = 112;
  const panels = drawSeries(panelCount, (index) => {
    const [inner, outer] = [index / panelCount, (index + 1) / panelCount];
    const [innerX, outerX] = [inner * halfSpan, outer * halfSpan];
    return (
      strokePath(
        `M${innerX} ${getUpperY(inner)}L${outerX} ${getUpperY(outer)}M${innerX} ${getLowerY(inner)}L${outerX} ${getLowerY(outer)}`,
        steel,
        2.6,
      ) +
      strokePath(
        `M${innerX} ${getUpperY(inner)}V${getLowerY(inner)}L${outerX} ${getUpperY(outer)}`,
        steel,
        1.1,
      ) +
      strokePath(`M${innerX} ${getLowerY(inner)}V-48`, steel, 0.7) +
      drawLight([innerX, getLowerY(inner)], 0.55) +
      drawLight([innerX, -51], 0.6)
    );
  });
  return transformGroup(
    { x },
    mirrorGroup(
      drawRect([0, -50, 190, 4.5], steel),
      panels,
      fillPath('M110 0L113-78H115V-83H128V-78H130L133 0z', {
        vertical: ['#D9A67E', '#8A6668', '#3A3450'],
      }),
      drawArcade([116, -72, 11, 13], 1, '#3A3450'),
    ),
    drawBeacon([0, -145]),
  );
}

/** A negative `width` makes the shell open to the right. */
function drawShell(x: number, width: number, height: number): string {
  const [tipX, footX, heelX] = [-width * 0.42, 0, width * 0.62];
  const tip = `${tipX} ${-height}`;
  return transformGroup(
    { x, y: -16 },
    fillPath(`M${tip}Q${tipX * 0.55} ${-height * 0.4} ${tipX * 0.9} 0H${footX}z`, {
      vertical: ['#46304A', '#FFB45E'],
    }),
    fillPath(
      `M${tip}Q${heelX * 0.75} ${-height * 0.88} ${heelX} 0H${footX}Q${tipX * 0.2} ${-height * 0.55} ${tip}z`,
      { vertical: ['#FFF8EC', '#F6DCCC', '#B898B0'] },
    ),
    drawSeries(5, (index) => {
      const ratio = 0.14 + index * 0.15;
      const ridgeX =
        (1 - ratio) ** 2 * tipX + 2 * ratio * (1 - ratio) * heelX * 0.75 + ratio ** 2 * heelX;
      const ridgeY = -height * ((1 - ratio) ** 2 + 2 * ratio * (1 - ratio) * 0.88);
      return strokePath(`M${footX} 0L${ridgeX} ${ridgeY}`, '#9A7C9C', 0.4, 0.5);
    }),
  );
}

function drawOperaHouse(x: number): string {
  return transformGroup(
    { x },
    drawGlow([0, -36], 110, WARM_LIGHT, 0.22, 1.9),
    drawShell(50, -54, 52),
    drawShell(8, 68, 82),
    drawShell(-26, 58, 61),
    drawShell(-56, 48, 41),
    drawShell(76, -36, 30),
    fillPath('M-88 0V-10L-80-17H92L104-5V0z', { vertical: ['#9A6A5C', '#3E2E40'] }),
    strokePath('M-76-11H88', WARM_LIGHT, 1.2, 0.9),
  );
}

export const sydney: Scene = {
  skyColors: ['#09122A', '#122654', '#2C4A88', '#8474A6', '#F0927E', '#FFC878'],
  cloudColor: '#FFA284',
  sunX: 290,
  drawLayers: (random) => [
    transformGroup(
      { scale: 0.6 },
      drawSkyline(random, {
        paint: { vertical: ['#7C6892', '#A87C90'] },
        maxHeight: 56,
        endX: 660,
      }),
    ),
    drawHarbourBridge(250),
    drawSkyline(random, { paint: '#2A3258', maxHeight: 84, startX: -40, endX: 64 }),
    drawOperaHouse(118),
    drawQuay(random, 0, 226),
    drawQuay(random, 350),
    drawSailboat([288, 0], 0.7),
  ],
};
