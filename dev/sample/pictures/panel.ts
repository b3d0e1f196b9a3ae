import type {Point} from '@/models/geometry';

import {
  addShadow,
  composePicture,
  drawBlockWall,
  drawLine,
  drawPipe,
  drawRect,
  drawScrew,
  drawText,
} from './svgParts';

export const PANEL_SIZE = {width: 1200, height: 1600};
export const MAIN_BREAKER_POSITION = {x: 600, y: 310};
const BREAKER_COUNT = 24;

/** Odd breaker numbers run down the left column and even ones down the right. */
export function getBreakerPosition(index: number): Point {
  return {x: index % 2 ? 730 : 470, y: 490 + Math.floor(index / 2) * 78};
}

function drawBreaker(index: number): string {
  const {x, y} = getBreakerPosition(index);
  const outward = index % 2 ? 1 : -1;
  const toggleX = x - outward * 55;
  return [
    drawRect(x - 124, y - 36, 248, 72, '#26282c', 4),
    drawRect(x - 124, y - 36, 248, 4, '#484b52'),
    drawRect(toggleX - 52, y - 22, 104, 44, '#0c0d0f', 4),
    drawRect(toggleX - 27 - outward * 22, y - 20, 54, 40, '#4a4d55', 5),
    drawText(
      toggleX - outward * 22,
      y + 8,
      index % 3 ? '20' : '15',
      22,
      '#f1f1ee',
    ),
    drawRect(
      x + outward * 80 - 22,
      y - 16,
      44,
      32,
      index % 5 === 2 ? '#e0b420' : '#d9d8d0',
      3,
    ),
    drawText(x + outward * 162, y + 9, String(index + 1), 25, '#4b5157'),
  ].join('');
}

export function drawPanelBox(): string {
  return [
    addShadow(drawRect(190, 130, 820, 1370, '#a3aaaf', 10)),
    drawRect(250, 196, 700, 1240, '#7c848a', 8),
    drawRect(258, 206, 688, 1226, '#b6bcc0', 6),
    addShadow('<path d="M950 200l170 -50v1340l-170 -56z" fill="#959da3"/>'),
    '<path d="M978 420l116 -22v760l-116 -16z" fill="#efece0"/>',
    ...Array.from({length: 16}, (_, index) =>
      drawLine(`M990 ${460 + index * 42}l92 ${index * 1.8 - 16}`, '#8b8d98', 3),
    ),
    drawRect(450, 240, 300, 150, '#1d1f22', 8),
    drawRect(500, 282, 200, 56, '#4a4d55', 8),
    drawText(600, 272, 'MAIN', 24, '#f1f1ee'),
    drawText(600, 372, '200 A', 24, '#f1f1ee'),
    drawRect(790, 262, 120, 100, '#e8c12c', 4),
    drawText(850, 304, 'DANGER', 22),
    drawText(850, 338, '240 V', 26),
    drawRect(340, 447, 520, 944, '#0c0d0f', 4),
    ...Array.from({length: BREAKER_COUNT}, (_, index) => drawBreaker(index)),
    ...[165, 815, 1466].map(y => drawScrew(220, y)),
  ].join('');
}

export function drawPanel(): string {
  return composePicture(
    PANEL_SIZE,
    drawBlockWall(PANEL_SIZE, 620),
    addShadow(drawRect(80, 60, 1040, 1500, '#c9a56f')),
    ...[330, 430, 800, 880].map(x => drawPipe(`M${x} 0V140`, 'steel', 38)),
    drawPipe('M600 0V140', 'steel', 90),
    drawPanelBox(),
  );
}
