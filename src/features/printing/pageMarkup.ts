import escapeHtml from 'escape-html';

import {formatCalendarDay} from '@/models/calendarDay';
import type {Point, Size} from '@/models/geometry';

import {PAGE_MARGIN} from './paper';
import {LINE_SPACING, type TextBlock} from './textLayout';

export interface PageSetup {
  title: string;
  pageSize: Size;
  /** The calendar day of printing. */
  day: string;
}

export const FOOTER_FONT_SIZE = 8;
const FOOTER_HEIGHT = 20;

/** The drawing ends inside the bottom margin, so that rounding cannot push it onto another page. */
const UNDRAWN_HEIGHT = PAGE_MARGIN / 2;

const STYLES = `
  @page { margin: 0 }
  body { margin: 0 }
  section + section { page-break-before: always }
  section > svg { display: block; width: 100% }
  text { unicode-bidi: plaintext }`;

/** `origin` is the top of the block, at its left edge unless `anchor` says otherwise. */
export function drawText(
  {lines, fontSize}: TextBlock,
  origin: Point,
  {
    weight = 'normal',
    anchor = 'start',
  }: {weight?: 'normal' | 'bold'; anchor?: 'start' | 'end'} = {},
): string {
  const attributes = `font-size="${fontSize}" font-weight="${weight}" text-anchor="${anchor}"`;
  return lines
    .map((line, index) => {
      const baseline = origin.y + fontSize * (1 + index * LINE_SPACING);
      return `<text x="${origin.x}" y="${baseline}" ${attributes}>${escapeHtml(line)}</text>`;
    })
    .join('');
}

/** Returns the y coordinate at which the content of a page must end. */
export function getContentBottom(pageSize: Size): number {
  return pageSize.height - PAGE_MARGIN - FOOTER_HEIGHT;
}

function drawFooter({pageSize, day}: PageSetup, pageNumber: string): string {
  const y = pageSize.height - PAGE_MARGIN - FOOTER_FONT_SIZE;
  const fontSize = FOOTER_FONT_SIZE;
  const note = `Printed from Hearthpin on ${formatCalendarDay(day)}`;
  return (
    drawText({lines: [note], fontSize}, {x: PAGE_MARGIN, y}) +
    drawText(
      {lines: [pageNumber], fontSize},
      {x: pageSize.width - PAGE_MARGIN, y},
      {anchor: 'end'},
    )
  );
}

/**
 * Returns an HTML document with one page for each of `drawings`, which are SVG
 * fragments in points. Each is scaled to the paper's width, because WebKit does
 * not print CSS lengths at their nominal size.
 */
export function createPagedHtml(
  drawings: readonly string[],
  setup: PageSetup,
): string {
  const {width, height} = setup.pageSize;
  const pages = drawings.map(
    (drawing, index) => `<section>
      <svg viewBox="0 0 ${width} ${height - UNDRAWN_HEIGHT}" font-family="Arial, Helvetica, sans-serif" text-rendering="geometricPrecision">
        ${drawing}${drawFooter(setup, `Page ${index + 1} of ${drawings.length}`)}
      </svg>
    </section>`,
  );
  return `<!doctype html>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${escapeHtml(setup.title)}</title>
    <style>${STYLES}</style>
    ${pages.join('')}`;
}
