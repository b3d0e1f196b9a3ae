import type {Page} from '@playwright/test';

import type {PrintDocument} from '@/features/printing/printDocument';

const POINTS_PER_INCH = 72;

/** Renders a document with Chromium's PDF writer, and leaves its HTML open in `page`. */
export async function renderPdf(
  page: Page,
  {html, pageSize}: PrintDocument,
): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({
    width: `${pageSize.width / POINTS_PER_INCH}in`,
    height: `${pageSize.height / POINTS_PER_INCH}in`,
  });
}
