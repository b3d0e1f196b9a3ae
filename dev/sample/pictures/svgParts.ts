import type {Point, Size} from '@/models/geometry';

/** Dark edge, body and highlight colours of a round surface. */
const MATERIALS = {
  copper: ['#6d3518', '#b8693a', '#f0b48a'],
  brass: ['#6f5417', '#c09a3c', '#f5e19a'],
  steel: ['#565c62', '#a2a9af', '#e9edf0'],
  red: ['#751a17', '#c4372f', '#ee8a80'],
  blue: ['#173c74', '#2f6cc4', '#8db5ee'],
  yellow: ['#8a6a08', '#e0b420', '#fae78c'],
  enamel: ['#a5a7a5', '#e4e5e1', '#ffffff'],
} as const;

type Material = keyof typeof MATERIALS;

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`;
}

export function drawText(
  x: number,
  y: number,
  text: string,
  size: number,
  fill = '#26282b',
): string {
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}" font-family="sans-serif" font-weight="700" text-anchor="middle">${text}</text>`;
}

export function addShadow(...parts: string[]): string {
  return `<g filter="url(#shadow)">${parts.join('')}</g>`;
}

export function transformParts(transform: string, ...parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

export function drawPipe(
  path: string,
  material: Material,
  width: number,
): string {
  const [edge, body, highlight] = MATERIALS[material];
  return [
    transformParts(
      `translate(${width / 3} ${width / 3})`,
      drawLine(path, '#0000002b', width * 1.1),
    ),
    drawLine(path, edge, width),
    drawLine(path, body, width * 0.72),
    transformParts(
      `translate(${-width / 9} ${-width / 9})`,
      drawLine(path, `${highlight}66`, width * 0.36),
      drawLine(path, highlight, width * 0.12),
    ),
  ].join('');
}

export function drawScrew(x: number, y: number): string {
  return (
    drawCircle(x, y, 12, 'url(#steel)') +
    drawLine(`M${x - 8} ${y - 5}l16 10`, '#3b4045', 3)
  );
}

export function drawGauge({x, y}: Point, radius: number, unit: string): string {
  const ticks = Array.from({length: 13}, (_, index) =>
    transformParts(
      `rotate(${index * 20 - 120})`,
      drawLine(
        `M0 -78v${index % 3 ? 9 : 17}`,
        index > 9 ? '#c4372f' : '#26282b',
        4,
      ),
    ),
  );
  return transformParts(
    `translate(${x} ${y}) scale(${radius / 100})`,
    addShadow(drawCircle(0, 0, 100, 'url(#steel)')),
    drawCircle(0, 0, 86, '#f7f5ee'),
    ...ticks,
    drawText(0, 58, unit, 24),
    drawLine('M8 12L-40 -54', '#17181c', 6),
    drawCircle(0, 0, 10, '#17181c'),
  );
}

/** A valve on a vertical pipe, with its lever open. */
export function drawBallValve(
  {x, y}: Point,
  leverMaterial: Material,
  scale = 1,
): string {
  return transformParts(
    `translate(${x} ${y}) scale(${scale})`,
    addShadow(drawRect(-46, -62, 92, 124, 'url(#brass)', 26)),
    drawRect(-42, -98, 84, 38, 'url(#brass)', 5),
    drawRect(-42, 60, 84, 38, 'url(#brass)', 5),
    addShadow(
      drawRect(-16, -70, 32, 86, 'url(#steel)', 14),
      drawRect(-21, -230, 42, 178, `url(#${leverMaterial})`, 18),
    ),
    drawScrew(0, 0),
  );
}

export function drawBlockWall(
  {width, height}: Size,
  blockWidth: number,
): string {
  const shades = ['#c4c0b6', '#bcb8ae', '#c9c5bc', '#b8b5ac', '#c1bdb2'];
  const blockHeight = blockWidth / 2;
  const joint = blockWidth / 36;
  const blocks = [drawRect(0, 0, width, height, '#9d998f')];
  for (let row = 0; row * blockHeight < height; row += 1) {
    for (let x = -(row % 2) * blockHeight; x < width; x += blockWidth) {
      const shade = shades[(blocks.length * 3 + row) % shades.length] ?? '';
      blocks.push(
        drawRect(
          x,
          row * blockHeight,
          blockWidth - joint,
          blockHeight - joint,
          shade,
          joint / 2,
        ),
      );
    }
  }
  return blocks.join('');
}

/** Wraps `parts` in an SVG document with the shared gradients, grain and lighting. */
export function composePicture(
  {width, height}: Size,
  ...parts: string[]
): string {
  const gradients = Object.entries(MATERIALS).map(
    ([name, [edge, body, highlight]]) => `<linearGradient id="${name}">
      <stop stop-color="${body}"/><stop offset=".28" stop-color="${highlight}"/>
      <stop offset=".65" stop-color="${body}"/><stop offset="1" stop-color="${edge}"/>
    </linearGradient>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    ${gradients.join('')}
    <radialGradient id="light" cx=".42" cy=".3" r=".9">
      <stop stop-color="#fff2d0" stop-opacity=".14"/><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".5"/>
    </radialGradient>
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dx="8" dy="12" stdDeviation="9" flood-opacity=".42"/>
    </filter>
    <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency=".45"/><feColorMatrix type="saturate" values="0"/></filter>
    ${parts.join('')}
    <rect width="100%" height="100%" filter="url(#grain)" opacity=".3" style="mix-blend-mode:overlay"/>
    ${drawRect(0, 0, width, height, 'url(#light)')}
  </svg>`;
}
