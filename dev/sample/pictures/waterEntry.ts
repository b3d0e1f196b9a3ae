import {
  addShadow,
  composePicture,
  drawBallValve,
  drawBlockWall,
  drawCircle,
  drawGauge,
  drawLine,
  drawPipe,
  drawRect,
  drawText,
} from './svgParts';

export const WATER_ENTRY_SIZE = {width: 1200, height: 1600};
export const WATER_ENTRY_POSITIONS = {
  mainValve: {x: 260, y: 1270},
  meter: {x: 260, y: 800},
  filter: {x: 660, y: 760},
  gardenValve: {x: 1000, y: 1000},
};

export function drawWaterPipework(): string {
  const {mainValve, meter, gardenValve} = WATER_ENTRY_POSITIONS;
  return [
    drawPipe('M260 1600V1360', 'blue', 66),
    drawPipe('M420 350V480', 'brass', 28),
    drawPipe('M260 1360V480H1000M1000 0V1380H1200', 'copper', 54),
    drawBallValve(mainValve, 'red', 1.15),
    drawBallValve(gardenValve, 'yellow', 0.9),
    addShadow(drawCircle(meter.x, meter.y, 128, 'url(#brass)')),
    drawCircle(meter.x, meter.y, 108, '#23579f'),
    drawCircle(meter.x, meter.y, 92, '#f7f5ee'),
    drawRect(meter.x - 68, meter.y - 46, 136, 42, '#17181c', 4),
    drawText(meter.x, meter.y - 14, '04182', 32, '#ffffff'),
    drawText(meter.x, meter.y + 56, 'm³', 28),
    addShadow(drawRect(565, 530, 190, 450, 'url(#blue)', 60)),
    ...[610, 660, 710].map(x => drawLine(`M${x} 600V900`, '#173c7466', 8)),
    addShadow(drawRect(545, 425, 230, 150, '#26282c', 22)),
    drawText(660, 510, 'IN → OUT', 30, '#d9d8d0'),
    drawGauge({x: 420, y: 290}, 86, 'bar'),
  ].join('');
}

export function drawWaterEntry(): string {
  return composePicture(
    WATER_ENTRY_SIZE,
    drawBlockWall(WATER_ENTRY_SIZE, 560),
    drawWaterPipework(),
  );
}
