import {hasOverlap, type Rect} from '../geometry';

const CELL_SIZE = 64;
/** Cells that share a key only cost extra comparisons. */
const KEYS_PER_ROW = 1024;

function listCellKeys({x, y, w, h}: Rect): number[] {
  const getIndex = (position: number) => Math.floor(position / CELL_SIZE);
  const keys = [];
  for (let row = getIndex(y); row <= getIndex(y + h); row += 1) {
    for (let column = getIndex(x); column <= getIndex(x + w); column += 1) {
      keys.push(row * KEYS_PER_ROW + column);
    }
  }
  return keys;
}

/** A spatial hash: a query compares only the rectangles nearby. */
export function createCollisionGrid() {
  const rectsByCell = new Map<number, Rect[]>();
  return {
    addRect(rect: Rect) {
      for (const key of listCellKeys(rect)) {
        rectsByCell.set(key, [...(rectsByCell.get(key) ?? []), rect]);
      }
    },
    hasCollision(rect: Rect): boolean {
      return listCellKeys(rect).some(key =>
        rectsByCell.get(key)?.some(other => hasOverlap(rect, other)),
      );
    },
  };
}

export type CollisionGrid = ReturnType<typeof createCollisionGrid>;
