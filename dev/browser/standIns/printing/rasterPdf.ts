import {
  PDFDocument,
  type PDFFont,
  type PDFPage,
  PDFRawStream,
  StandardFonts,
} from 'pdf-lib';

import type {Size} from '@/models/geometry';

import {rasterizeSvg} from '../images';

const PIXELS_PER_POINT = 2.5;

function rasterizePage(svg: SVGSVGElement): Promise<Blob> {
  const {width, height} = svg.viewBox.baseVal;
  svg.insertAdjacentHTML(
    'afterbegin',
    '<rect width="100%" height="100%" fill="white"/>',
  );
  svg.setAttribute('preserveAspectRatio', 'none');
  return rasterizeSvg(new XMLSerializer().serializeToString(svg), {
    width: Math.round(width * PIXELS_PER_POINT),
    height: Math.round(height * PIXELS_PER_POINT),
  });
}

/** Makes the page searchable, for the characters that a standard PDF font encodes. */
function drawSearchableText(page: PDFPage, svg: SVGSVGElement, font: PDFFont) {
  const codePoints = new Set(font.getCharacterSet());
  page.setFont(font);
  for (const element of svg.querySelectorAll('text')) {
    const text = element.textContent.replace(/./gu, character =>
      codePoints.has(character.charCodeAt(0)) ? character : '?',
    );
    const size = Number(element.getAttribute('font-size'));
    const isRightAligned = element.getAttribute('text-anchor') === 'end';
    const offset = isRightAligned ? font.widthOfTextAtSize(text, size) : 0;
    page.drawText(text, {
      x: Number(element.getAttribute('x')) - offset,
      y: page.getHeight() - Number(element.getAttribute('y')),
      size,
    });
  }
}

/** A page cannot call the browser's own PDF writer, so each SVG page becomes a picture over its text. */
export async function convertHtmlToPdf(
  html: string,
  pageSize: Size,
): Promise<Blob> {
  const source = new DOMParser().parseFromString(html, 'text/html');
  const pdf = await PDFDocument.create();
  pdf.setTitle(source.title);
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const svg of source.querySelectorAll<SVGSVGElement>('section > svg')) {
    const {width, height} = svg.viewBox.baseVal;
    const page = pdf.addPage([pageSize.width, pageSize.height]);
    drawSearchableText(page, svg, font);
    const jpeg = await rasterizePage(svg);
    const image = await pdf.embedJpg(await jpeg.arrayBuffer());
    page.drawImage(image, {y: pageSize.height - height, width, height});
  }
  return new Blob([new Uint8Array(await pdf.save())]);
}

/** Returns the picture of each page of a PDF that `convertHtmlToPdf` wrote. */
export async function extractPageImages(file: Blob): Promise<Blob[]> {
  const pdf = await PDFDocument.load(await file.arrayBuffer());
  return pdf
    .getPages()
    .flatMap(page => page.node.normalizedEntries().XObject.values())
    .map(reference => pdf.context.lookup(reference))
    .filter(object => object instanceof PDFRawStream)
    .map(
      stream =>
        new Blob([new Uint8Array(stream.contents)], {type: 'image/jpeg'}),
    );
}
