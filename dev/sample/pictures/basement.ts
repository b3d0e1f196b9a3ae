import {drawManifoldCabinet} from './manifold';
import {drawPanelBox} from './panel';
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
  transformParts,
} from './svgParts';
import {drawWaterPipework} from './waterEntry';

export const BASEMENT_SIZE = {width: 1600, height: 1200};
export const BASEMENT_POSITIONS = {
  boiler: {x: 1000, y: 400},
  gasValve: {x: 1000, y: 760},
  sumpPump: {x: 300, y: 1085},
};
export const BASEMENT_REGIONS = {
  panel: {x: 0.045, y: 0.23, w: 0.2, h: 0.39},
  manifold: {x: 0.275, y: 0.5, w: 0.245, h: 0.25},
  waterEntry: {x: 0.76, y: 0.43, w: 0.22, h: 0.39},
};

function drawRoom(): string {
  return [
    drawBlockWall(BASEMENT_SIZE, 190),
    drawRect(0, 970, 1600, 230, '#85837d'),
    drawRect(0, 962, 1600, 16, '#5e5c57'),
    drawLine('M520 978L380 1200M1120 978L1290 1200', '#6f6d68', 4),
    addShadow(drawRect(0, 0, 1600, 110, '#5f4427')),
    ...Array.from({length: 9}, (_, index) => {
      const x = index * 200 - 15;
      const skew = (index - 4) * 22;
      return `<path d="M${x} 110h34L${x + 40 + skew} 0h-46z" fill="#b98f58"/>`;
    }),
    addShadow(drawRect(470, 190, 300, 150, '#ecece7', 4)),
    ...[484, 626].flatMap(x => [
      drawRect(x, 204, 130, 122, '#c6e1f2'),
      drawRect(x, 296, 130, 30, '#7ca05b'),
    ]),
  ].join('');
}

function drawBoiler(): string {
  return [
    drawPipe('M1000 110V280', 'steel', 70),
    drawPipe('M920 620V925H482V880M955 620V945H515V880', 'copper', 14),
    drawPipe('M1080 620V700H1180V150', 'copper', 14),
    drawPipe('M1000 620V970', 'yellow', 18),
    drawBallValve(BASEMENT_POSITIONS.gasValve, 'yellow', 0.36),
    addShadow(drawRect(875, 260, 250, 370, 'url(#enamel)', 14)),
    drawRect(875, 535, 250, 70, '#33363b'),
    drawRect(958, 550, 84, 40, '#9fd6cf', 4),
    drawText(1000, 580, '55°', 26),
    drawCircle(1082, 570, 17, 'url(#steel)'),
    drawGauge({x: 916, y: 570}, 23, 'bar'),
  ].join('');
}

export function drawBasement(): string {
  return composePicture(
    BASEMENT_SIZE,
    drawRoom(),
    addShadow(drawRect(78, 285, 310, 450, '#c9a56f')),
    ...[150, 180, 228, 290].map(x =>
      drawPipe(`M${x} 110V320`, 'steel', x === 228 ? 26 : 12),
    ),
    transformParts('translate(56 276) scale(.285)', drawPanelBox()),
    drawPipe('M1500 500V150H830V110', 'copper', 16),
    drawBoiler(),
    transformParts('translate(440 606) scale(.245)', drawManifoldCabinet()),
    transformParts('translate(1200 490) scale(.3)', drawWaterPipework()),
    drawPipe('M1558 904H1600', 'copper', 16),
    addShadow('<ellipse cx="300" cy="1090" rx="130" ry="42" fill="#26282c"/>'),
    drawPipe('M260 1085V830H0', 'enamel', 24),
    addShadow(drawRect(1290, 1030, 230, 140, '#b48b55', 3)),
    drawRect(1388, 1030, 34, 140, '#d6b884'),
  );
}
