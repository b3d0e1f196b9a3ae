import type {PrintContent} from '@/database/printContent';
import type {Size} from '@/models/geometry';

import {drawLabels} from './drawLabels';
import {drawRegister} from './drawRegister';
import {createPagedHtml} from './pageMarkup';
import {type Paper, PAPER_SIZES} from './paper';

export type PrintLayout = 'register' | 'labels' | 'label';

export interface PrintDocument {
  title: string;
  html: string;
  pageSize: Size;
  pageCount: number;
}

export function createPrintDocument(
  content: PrintContent,
  {layout, paper, day}: {layout: PrintLayout; paper: Paper; day: string},
): PrintDocument {
  const title = `${content.name} ${layout}`;
  const pageSize = PAPER_SIZES[paper];
  const drawPages = layout === 'register' ? drawRegister : drawLabels;
  const pages = drawPages(content, pageSize);
  const html = createPagedHtml(pages, {title, pageSize, day});
  return {title, html, pageSize, pageCount: pages.length};
}
