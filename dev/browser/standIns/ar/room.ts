import type {Vector3} from '@/models/ar/types';

/** In metres. The origin is where the camera starts, at eye level. */
export const ROOM_MIN: Vector3 = [-2.5, -1.5, -2];
export const ROOM_MAX: Vector3 = [2.5, 1, 2];

export interface Polygon {
  color: string;
  vertices: Vector3[];
}

/** Two opposite corners in the plane of a surface, and a colour. */
type Patch = [u1: number, v1: number, u2: number, v2: number, color: string];

const [LEFT, FLOOR, FRONT] = ROOM_MIN;
const [RIGHT, CEILING, BACK] = ROOM_MAX;
const COPPER = '#b9703f';
const STEEL = '#8f979f';

const BREAKERS = [-0.17, 0.02].flatMap(x =>
  Array.from({length: 10}, (_, rowIndex): Patch => {
    const y = 0.24 - rowIndex * 0.065;
    return [x, y, x + 0.15, y - 0.05, '#202226'];
  }),
);

const FRONT_WALL: Patch[] = [
  [LEFT, FLOOR, RIGHT, CEILING, '#b4b0a6'],
  [-0.03, 0.45, 0.03, CEILING, STEEL],
  [-0.3, -0.5, 0.3, 0.5, '#6d757d'],
  [-0.25, -0.45, 0.25, 0.45, '#a3abb3'],
  [-0.08, 0.29, 0.08, 0.39, '#202226'],
  ...BREAKERS,
  [0.68, FLOOR, 0.72, CEILING, COPPER],
  [0.62, -0.34, 0.84, -0.29, '#c62828'],
];

const BACK_WALL: Patch[] = [
  [LEFT, FLOOR, RIGHT, CEILING, '#aaa69c'],
  [-1.9, FLOOR, -1, 0.55, '#7a5a3c'],
  [-0.4, -0.27, RIGHT, -0.23, COPPER],
  ...[0, 0.3, 0.6].flatMap((x): Patch[] => [
    [x - 0.015, -0.25, x + 0.015, CEILING, COPPER],
    [x - 0.07, -0.02, x + 0.07, 0.02, '#1f5fb0'],
  ]),
];

const LEFT_WALL: Patch[] = [
  [FRONT, FLOOR, BACK, CEILING, '#a09c93'],
  [-0.6, 0.35, 0.6, 0.85, '#f1f1ec'],
  [-0.55, 0.4, 0.55, 0.8, '#a9cde8'],
];

const RIGHT_WALL: Patch[] = [
  [FRONT, FLOOR, BACK, CEILING, '#a09c93'],
  [-0.57, 0.45, -0.43, CEILING, STEEL],
  [-0.67, FLOOR, -0.63, -0.35, COPPER],
  [-0.37, FLOOR, -0.33, -0.35, COPPER],
  [-0.78, -0.35, -0.22, 0.45, '#f1f1ec'],
  [-0.6, -0.25, -0.4, -0.15, '#202226'],
];

function createPolygons(
  patches: Patch[],
  getVertex: (u: number, v: number) => Vector3,
): Polygon[] {
  return patches.map(([u1, v1, u2, v2, color]) => ({
    color,
    vertices: [
      getVertex(u1, v1),
      getVertex(u2, v1),
      getVertex(u2, v2),
      getVertex(u1, v2),
    ],
  }));
}

/** In drawing order. The room is convex, so no wall hides another. */
export const ROOM_POLYGONS = [
  ...createPolygons([[LEFT, FRONT, RIGHT, BACK, '#5f5d59']], (x, z) => [
    x,
    FLOOR,
    z,
  ]),
  ...createPolygons([[LEFT, FRONT, RIGHT, BACK, '#d3d0c8']], (x, z) => [
    x,
    CEILING,
    z,
  ]),
  ...createPolygons(FRONT_WALL, (x, y) => [x, y, FRONT]),
  ...createPolygons(BACK_WALL, (x, y) => [x, y, BACK]),
  ...createPolygons(LEFT_WALL, (z, y) => [LEFT, y, z]),
  ...createPolygons(RIGHT_WALL, (z, y) => [RIGHT, y, z]),
];
