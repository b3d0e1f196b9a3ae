import type {PrintContent} from '@/database/printContent';
import {formatBreadcrumb} from '@/models/breadcrumb';
import type {Size} from '@/models/geometry';

import {drawText, getContentBottom} from './pageMarkup';
import {PAGE_MARGIN} from './paper';
import {
  CELL_PADDING,
  getRowHeight,
  paginateRegister,
  type TableRow,
} from './registerLayout';
import {getBlockHeight, wrapText} from './textLayout';

const TITLE_FONT_SIZE = 18;
const BREADCRUMB_FONT_SIZE = 10;
const TABLE_GAP = 10;

const ROW_STYLES = {
  columnHeadings: {fill: 'none', ruleWidth: 1.25},
  sectionHeading: {fill: '#e6e6e6', ruleWidth: 0.3},
  object: {fill: 'none', ruleWidth: 0.3},
};

function drawRow(row: TableRow, top: number, width: number): string {
  const {fill, ruleWidth} = ROW_STYLES[row.type];
  const height = getRowHeight(row);
  const cells = row.cells.map((cell, index) => {
    const origin = {
      x: PAGE_MARGIN + cell.x + CELL_PADDING,
      y: top + CELL_PADDING,
    };
    const isBold = row.type !== 'object' || index === 0;
    return drawText(cell, origin, {weight: isBold ? 'bold' : 'normal'});
  });
  return `<g>
    <rect x="${PAGE_MARGIN}" y="${top}" width="${width}" height="${height}" fill="${fill}"/>
    <path d="M${PAGE_MARGIN} ${top + height - ruleWidth / 2}h${width}" stroke="black" stroke-width="${ruleWidth}"/>
    ${cells.join('')}
  </g>`;
}

function drawTable(
  rows: readonly TableRow[],
  top: number,
  width: number,
): string {
  let drawing = '';
  let rowTop = top;
  for (const row of rows) {
    drawing += drawRow(row, rowTop, width);
    rowTop += getRowHeight(row);
  }
  return drawing;
}

/** Returns one SVG fragment for each page. */
export function drawRegister(
  {name, breadcrumb, sections}: PrintContent,
  pageSize: Size,
): string[] {
  const width = pageSize.width - 2 * PAGE_MARGIN;
  const title = wrapText(name, width, TITLE_FONT_SIZE);
  const location = wrapText(
    formatBreadcrumb([breadcrumb.home, ...breadcrumb.zones]),
    width,
    BREADCRUMB_FONT_SIZE,
  );
  const locationTop = PAGE_MARGIN + getBlockHeight(title);
  const header =
    drawText(title, {x: PAGE_MARGIN, y: PAGE_MARGIN}, {weight: 'bold'}) +
    drawText(location, {x: PAGE_MARGIN, y: locationTop});

  const tableTop = locationTop + getBlockHeight(location) + TABLE_GAP;
  const height = getContentBottom(pageSize) - tableTop;
  return paginateRegister(sections, {width, height}).map(
    rows => header + drawTable(rows, tableTop, width),
  );
}
