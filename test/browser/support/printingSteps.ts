import {extractText} from 'unpdf';

/** Returns the text of each page of a PDF. */
export async function readPdfPages(bytes) {
  return (await extractText(new Uint8Array(bytes))).text;
}

/** Lists the lines that leave their row, label or page margin, or run into the next column. */
export function listOverflowingLines(page) {
  return page.locator('section > svg text').evaluateAll(lines =>
    lines
      .filter(line => {
        const box = line.getBBox();
        const {width, height} = line.ownerSVGElement.viewBox.baseVal;
        const frame = line.closest('g')?.querySelector('rect').getBBox() ?? {
          x: 35,
          y: 35,
          width: width - 70,
          height: height - 35,
        };
        const nextColumnLefts = [
          ...(line.closest('g')?.querySelectorAll('text') ?? []),
        ]
          .map(sibling => sibling.getBBox())
          .filter(other => other.y === box.y && other.x > box.x)
          .map(other => other.x);
        const right = Math.min(frame.x + frame.width, ...nextColumnLefts);
        const bottom = Math.min(frame.y + frame.height, height);
        return (
          box.x < frame.x ||
          box.x + box.width > right ||
          box.y + box.height > bottom
        );
      })
      .map(line => line.textContent),
  );
}
