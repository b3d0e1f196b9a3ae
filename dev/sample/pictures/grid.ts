import type {Size} from '@/models/geometry';

const RING_FRACTIONS = [0.25, 0.75];

/** A test picture with a ring at 0.25 and 0.75 of each axis. */
export function drawGrid({width, height}: Size): string {
  const radius = Math.min(width, height) / 30;
  const rings = RING_FRACTIONS.flatMap(x =>
    RING_FRACTIONS.map(
      y => `<circle cx="${x * width}" cy="${y * height}" r="${radius}"/>`,
    ),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <pattern id="cell" width="0.125" height="0.125">
      <rect width="${width / 8}" height="${height / 8}" fill="#cfd6dc" stroke="#8996a1"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#cell)"/>
    <g fill="none" stroke="#1d4ed8" stroke-width="${radius / 4}">${rings.join('')}</g>
  </svg>`;
}
