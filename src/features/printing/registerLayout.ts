import type {PrintSection} from '@/database/printContent';
import {formatBreadcrumb} from '@/models/breadcrumb';
import type {Size} from '@/models/geometry';
import type {HomeObject} from '@/models/rows';

import {
  countFittingLines,
  getBlockHeight,
  type TextBlock,
  wrapText,
} from './textLayout';

export const CELL_PADDING = 4;
const FONT_SIZE = 10;
const MIN_FONT_SIZE = 6;

interface Column {
  heading: string;
  /** Fractions of the table's width. */
  start: number;
  end: number;
  getText(object: HomeObject): string | null;
}

const COLUMNS: Column[] = [
  {heading: 'Label', start: 0, end: 0.12, getText: row => row.physicalLabel},
  {heading: 'Name', start: 0.12, end: 0.39, getText: row => row.name},
  {heading: 'Purpose', start: 0.39, end: 0.73, getText: row => row.purpose},
  {heading: 'Location', start: 0.73, end: 1, getText: row => row.locationNote},
];

/** `x` is the offset of the cell from the table's left edge. */
type Cell = TextBlock & {x: number};

export interface TableRow {
  type: 'columnHeadings' | 'sectionHeading' | 'object';
  cells: Cell[];
}

export function getRowHeight({cells}: TableRow): number {
  return Math.max(...cells.map(getBlockHeight)) + 2 * CELL_PADDING;
}

function getTotalHeight(rows: readonly TableRow[]): number {
  return rows.reduce((height, row) => height + getRowHeight(row), 0);
}

function layOutCells(
  getText: (column: Column) => string | null,
  tableWidth: number,
  fontSize: number,
): Cell[] {
  return COLUMNS.map(column => {
    const width = (column.end - column.start) * tableWidth - 2 * CELL_PADDING;
    const block = wrapText(getText(column) ?? '', width, fontSize);
    return {...block, x: column.start * tableWidth};
  });
}

/** Returns no row for the printed zone's own section, which the page's title names. */
function layOutSectionHeading(
  {zones}: PrintSection,
  tableWidth: number,
  suffix = '',
): TableRow[] {
  if (zones.length === 0) {
    return [];
  }
  const text = formatBreadcrumb(zones) + suffix;
  const block = wrapText(text, tableWidth - 2 * CELL_PADDING, FONT_SIZE);
  return [{type: 'sectionHeading', cells: [{...block, x: 0}]}];
}

/**
 * Returns one row, in smaller type if it would be taller than `space`. Only text
 * that overfills a page in the smallest type continues in further rows.
 */
function layOutObject(
  object: HomeObject,
  space: Size,
  fontSize = FONT_SIZE,
): TableRow[] {
  const cells = layOutCells(
    column => column.getText(object),
    space.width,
    fontSize,
  );
  const linesPerRow = countFittingLines(
    space.height - 2 * CELL_PADDING,
    fontSize,
  );
  const lineCount = Math.max(1, ...cells.map(cell => cell.lines.length));
  if (lineCount > linesPerRow && fontSize > MIN_FONT_SIZE) {
    return layOutObject(object, space, fontSize - 1);
  }
  return Array.from(
    {length: Math.ceil(lineCount / linesPerRow)},
    (_, index) => ({
      type: 'object',
      cells: cells.map(cell => ({
        ...cell,
        lines: cell.lines.slice(index * linesPerRow, (index + 1) * linesPerRow),
      })),
    }),
  );
}

/** Returns the rows of each page. A page repeats the column headings and the heading of a continued section. */
export function paginateRegister(
  sections: readonly PrintSection[],
  {width, height}: Size,
): TableRow[][] {
  const columnHeadings: TableRow = {
    type: 'columnHeadings',
    cells: layOutCells(column => column.heading, width, FONT_SIZE),
  };
  let page = [columnHeadings];
  const pages = [page];

  for (const section of sections) {
    const heading = layOutSectionHeading(section, width);
    const repeatedHeading = layOutSectionHeading(
      section,
      width,
      ' (continued)',
    );
    const rowSpace = {
      width,
      height: height - getTotalHeight([columnHeadings, ...repeatedHeading]),
    };
    const rows = section.objects.flatMap(object =>
      layOutObject(object, rowSpace),
    );
    rows.forEach((row, index) => {
      // A heading moves with its first row, so it never ends a page.
      const group = index === 0 ? [...heading, row] : [row];
      if (getTotalHeight([...page, ...group]) > height) {
        page =
          index === 0 ? [columnHeadings] : [columnHeadings, ...repeatedHeading];
        pages.push(page);
      }
      page.push(...group);
    });
  }
  return pages;
}
