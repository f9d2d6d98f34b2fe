import { LAMP_GLOW } from '../palette';
import {
  drawArcade,
  drawBeacon,
  drawFacade,
  drawLattice,
  drawQuay,
  drawSkyline,
} from '../primitives/buildings';
import { drawPeak, drawTreeLine } from '../primitives/nature';
import type { Random } from '../primitives/random';
import {
  createCirclePath,
  drawCircle,
  drawGlow,
  drawRect,
  fillPath,
  mirrorGroup,
  type Paint,
  strokePath,
  transformGroup,
} from '../primitives/svg';
import type { Scene } from '../scene';

const MARBLE: Paint = { vertical: ['#E9C7A4', '#FFE2B0', '#B98A72'] };
const DOME_TILES: Paint = { vertical: ['#FFE27A', '#FFA63E', '#E0642E'] };

function drawAngelOfIndependence(x: number): string {
  const gold: Paint = { vertical: ['#FFF0AE', '#F5B544'] };
  const stone: Paint = { horizontal: ['#FFE0B4', '#C9A08E', '#6E5670'] };
  return transformGroup(
    { x },
    fillPath(
      'M-30 0V-7H-23V-13H-14V-30H-16V-33H-9V-44H-6L-4.5-132L-8-138V-141H-3V-147H3V-141H8V-138L4.5-132L6-44H9V-33H16V-30H14V-13H23V-7H30V0z',
      stone,
    ),
    strokePath('M-5.5-56h11M-5-78h10M-5-82h10M-4.5-130h9', '#A57450', 1.2),
    drawArcade([-7, -27, 14, 14], 1, '#5A3C50'),
    drawGlow([0, -164], 34, '#FFC65C', 0.45),
    fillPath('M1-166Q6-180 19-183Q17-170 3-160zM-1-166Q-2-176 4-186Q7-174 2-164z', gold),
    fillPath(
      'M-1.5-147L-3-158L-2-163L-3.5-167L-11-173L-10-174.5L-2-169H2L3-162Q4-157 9-152L3-153L1-147z',
      gold,
    ),
    drawCircle([-1, -171.5], 2.2, '#FFE89A'),
    strokePath(createCirclePath([-12.5, -176.5], 2.6), '#FFE89A', 1),
  );
}

function drawPalaceOfFineArts(x: number): string {
  return transformGroup(
    { x },
    drawGlow([0, -46], 100, LAMP_GLOW, 0.3, 1.5),
    mirrorGroup(
      fillPath('M18-46Q20-66 33-66Q46-64 48-46z', DOME_TILES),
      strokePath('M33-66Q26-58 27-46M33-66Q39-58 39-46', '#9A4630', 0.6),
    ),
    drawRect([-24, -66, 48, 22], MARBLE),
    drawArcade([-22, -64, 44, 9], 7, '#7A4A4C'),
    fillPath('M-24-66C-24-88-12-98 0-100C12-98 24-88 24-66z', DOME_TILES),
    mirrorGroup(strokePath('M0-100Q17-90 17-66M0-100Q7-88 6-66', '#9A4630', 0.7)),
    fillPath('M-5-99L-3-107H-1V-111L-5-116L0-114L5-116L1-111V-107H3L5-99z', '#4A3248'),
    fillPath('M-72 0V-42H-54V-38H-40V-46H40V-38H54V-42H72V0z', MARBLE),
    mirrorGroup(
      drawArcade([26, -33, 44, 13], 5, '#6E4450'),
      drawArcade([26, -15, 44, 11], 5, '#6E4450'),
      strokePath('M24-36H72M24-18H72', '#9C7064', 0.7),
    ),
    fillPath('M-23 0V-42Q0-68 23-42V0z', '#FFECC8'),
    fillPath('M-16-38Q0-58 16-38z', '#C4916E'),
    drawArcade([-19, -34, 38, 14], 5, '#7E4C4C'),
    drawArcade([-19, -16, 38, 16], 5, '#7E4C4C'),
  );
}

function drawLatinAmericanTower(random: Random, x: number): string {
  return transformGroup(
    { x },
    drawFacade(
      random,
      'M-17 0V-50H-13V-92H-9V-118H-5V-130H5V-118H9V-92H13V-50H17V0z',
      [-17, -130, 34, 130],
      '#34305A',
      0.45,
    ),
    drawLattice(
      [
        [2.4, -130],
        [1.8, -138],
        [1.2, -146],
        [0.5, -154],
        [0, -168],
      ],
      '#D4C4DC',
      0.6,
    ),
    drawBeacon([0, -168]),
  );
}

export const mexicoCity: Scene = {
  skyColors: ['#120C26', '#241444', '#4A2260', '#96386C', '#E8645E', '#FFB060'],
  cloudColor: '#FF8A6A',
  sunX: 130,
  drawLayers: (random) => [
    drawPeak(random, {
      summit: [150, -122],
      halfWidth: 190,
      rockColors: ['#6A3A72', '#C4626E'],
      snowRatio: 0.3,
    }),
    drawSkyline(random, {
      paint: { vertical: ['#552F64', '#7A4068'] },
      maxHeight: 58,
      litRatio: 0.14,
    }),
    drawLatinAmericanTower(random, 346),
    drawSkyline(random, { paint: '#251C3E', maxHeight: 36 }),
    drawPalaceOfFineArts(238),
    drawAngelOfIndependence(72),
    drawTreeLine(random, 0, 34, '#452C74'),
    drawTreeLine(random, 110, 160, '#452C74'),
    drawTreeLine(random, 318, 392, '#452C74'),
    drawQuay(random),
  ],
};
