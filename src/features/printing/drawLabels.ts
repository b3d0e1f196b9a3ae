import type {PrintContent} from '@/database/printContent';
import {OBJECT_KIND_NAMES} from '@/models/displayText';
import type {Point, Size} from '@/models/geometry';
import type {HomeObject} from '@/models/rows';

import {drawKindIcon} from './drawKindIcon';
import {drawText, FOOTER_FONT_SIZE, getContentBottom} from './pageMarkup';
import {PAGE_MARGIN, POINTS_PER_MILLIMETRE} from './paper';
import {fitText, getBlockHeight} from './textLayout';

const LABEL_WIDTH = 45 * POINTS_PER_MILLIMETRE;
const LABEL_HEIGHT = 20 * POINTS_PER_MILLIMETRE;
const COLUMN_COUNT = 4;
const PADDING = 5;
const ICON_SIZE = 16;
const MIN_FONT_SIZE = 5;
const RULER_MILLIMETRES = 50;

const HEADLINE_LEFT = 2 * PADDING + ICON_SIZE;
const HEADLINE_BOX = {width: LABEL_WIDTH - HEADLINE_LEFT - PADDING, height: 18};
const NAME_TOP = PADDING + HEADLINE_BOX.height + 1;
const NAME_BOX = {
  width: LABEL_WIDTH - 2 * PADDING,
  height: LABEL_HEIGHT - NAME_TOP - PADDING,
};

/** Draws the physical label beside the icon, or the kind for an object that has none. */
function drawHeadline({physicalLabel, kind}: HomeObject): string {
  const {text, maxFontSize, weight} =
    physicalLabel === null
      ? ({
          text: OBJECT_KIND_NAMES[kind],
          maxFontSize: 8,
          weight: 'normal',
        } as const)
      : ({text: physicalLabel, maxFontSize: 14, weight: 'bold'} as const);
  const block = fitText(text, HEADLINE_BOX, maxFontSize, MIN_FONT_SIZE);
  const y = PADDING + (ICON_SIZE - getBlockHeight(block)) / 2;
  return drawText(block, {x: HEADLINE_LEFT, y}, {weight});
}

function drawLabel(object: HomeObject, {x, y}: Point): string {
  const name = fitText(object.name, NAME_BOX, 10, MIN_FONT_SIZE);
  return `<g transform="translate(${x} ${y})">
    <rect width="${LABEL_WIDTH}" height="${LABEL_HEIGHT}" fill="none" stroke="#777" stroke-width="0.3"/>
    ${drawKindIcon(object.kind, {x: PADDING, y: PADDING}, ICON_SIZE)}
    ${drawHeadline(object)}
    ${drawText(name, {x: PADDING, y: NAME_TOP})}
  </g>`;
}

/** Shows whether the printer has scaled the page. */
function drawRuler(pageSize: Size): string {
  const length = RULER_MILLIMETRES * POINTS_PER_MILLIMETRE;
  const left = (pageSize.width - length) / 2;
  const bottom = pageSize.height - PAGE_MARGIN;
  const caption = {
    lines: [`${RULER_MILLIMETRES} mm at actual size`],
    fontSize: FOOTER_FONT_SIZE,
  };
  return `<path d="M${left} ${bottom - 5}v5h${length}v-5" fill="none" stroke="black" stroke-width="0.5"/>
    ${drawText(caption, {x: left + length + PADDING, y: bottom - FOOTER_FONT_SIZE})}`;
}

/** Returns one SVG fragment for each page. */
export function drawLabels({sections}: PrintContent, pageSize: Size): string[] {
  const objects = sections.flatMap(section => section.objects);
  const rowCount = Math.floor(
    (getContentBottom(pageSize) - PAGE_MARGIN) / LABEL_HEIGHT,
  );
  const labelsPerPage = rowCount * COLUMN_COUNT;
  const left = (pageSize.width - COLUMN_COUNT * LABEL_WIDTH) / 2;

  const pages = [];
  for (let offset = 0; offset < objects.length; offset += labelsPerPage) {
    const labels = objects
      .slice(offset, offset + labelsPerPage)
      .map((object, index) =>
        drawLabel(object, {
          x: left + (index % COLUMN_COUNT) * LABEL_WIDTH,
          y: PAGE_MARGIN + Math.floor(index / COLUMN_COUNT) * LABEL_HEIGHT,
        }),
      );
    pages.push(labels.join('') + drawRuler(pageSize));
  }
  return pages;
}
