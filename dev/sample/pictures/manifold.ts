import type {Point} from '@/models/geometry';

import {
  addShadow,
  composePicture,
  drawBallValve,
  drawGauge,
  drawLine,
  drawPipe,
  drawRect,
  drawScrew,
  drawText,
} from './svgParts';

export const MANIFOLD_SIZE = {width: 1600, height: 1200};
export const MANIFOLD_GAUGE_POSITION = {x: 330, y: 220};
const LOOP_COUNT = 6;

export function getLoopValvePosition(index: number): Point {
  return {x: 520 + index * 170, y: 570};
}

function mapLoops(
  drawLoopPart: (x: number, index: number) => string[],
): string[] {
  return Array.from({length: LOOP_COUNT}, (_, index) =>
    drawLoopPart(getLoopValvePosition(index).x, index).join(''),
  );
}

export function drawManifoldCabinet(): string {
  return [
    addShadow(drawRect(40, 50, 1520, 1110, '#ecece7', 10)),
    drawRect(85, 95, 1430, 1030, '#7b8287'),
    drawRect(105, 120, 1410, 1005, '#a4abaf'),
    ...[430, 1450].flatMap(x => [
      drawRect(x - 20, 230, 40, 590, 'url(#steel)', 6),
      drawScrew(x, 255),
      drawScrew(x, 795),
    ]),
    ...mapLoops(x => [drawPipe(`M${x - 70} 380V1125`, 'red', 32)]),
    drawPipe('M180 1125V350H400', 'copper', 46),
    drawPipe('M320 1125V700H420', 'copper', 46),
    drawPipe('M330 260V350', 'brass', 26),
    drawPipe('M380 350H1480M400 700H1480', 'brass', 76),
    ...mapLoops((x, index) => [
      drawPipe(`M${x} 780V1125`, 'blue', 32),
      drawRect(x - 28, 736, 56, 56, 'url(#brass)', 6),
      drawRect(x - 98, 386, 56, 52, 'url(#brass)', 6),
      drawRect(x - 86, 190, 32, 100, '#e8f1f4cc', 12),
      drawLine(`M${x - 84} ${222 + ((index * 17) % 44)}h28`, '#c4372f', 8),
      drawRect(x - 98, 282, 56, 34, 'url(#red)', 6),
      drawRect(x - 26, 630, 52, 36, 'url(#steel)', 4),
      addShadow(drawRect(x - 44, 520, 88, 116, 'url(#enamel)', 16)),
      drawRect(x - 24, 504, 48, 18, 'url(#blue)', 6),
      addShadow(drawRect(x - 36, 880, 72, 52, '#f6f3e6', 4)),
      drawText(x, 917, `H${index + 1}`, 30),
    ]),
    drawBallValve({x: 180, y: 960}, 'red', 0.72),
    drawBallValve({x: 320, y: 960}, 'blue', 0.72),
    drawGauge(MANIFOLD_GAUGE_POSITION, 74, '°C'),
  ].join('');
}

export function drawManifold(): string {
  return composePicture(
    MANIFOLD_SIZE,
    drawRect(0, 0, 1600, 1200, '#bcb8ae'),
    drawManifoldCabinet(),
  );
}
