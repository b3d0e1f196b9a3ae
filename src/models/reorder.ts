export interface Move {
  fromIndex: number;
  toIndex: number;
}

export function moveItem<Item>(
  items: readonly Item[],
  {fromIndex, toIndex}: Move,
): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

export function getRowTop(
  rowHeights: readonly number[],
  index: number,
): number {
  return rowHeights.slice(0, index).reduce((sum, height) => sum + height, 0);
}

/** Returns the index of a row dragged by `offset`. It passes each row whose midpoint its leading edge has crossed. */
export function getDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  const heightsAhead =
    offset > 0
      ? rowHeights.slice(fromIndex + 1)
      : rowHeights.slice(0, fromIndex).reverse();
  let remainingDistance = Math.abs(offset);
  let dropIndex = fromIndex;
  for (const height of heightsAhead) {
    if (remainingDistance <= height / 2) {
      break;
    }
    remainingDistance -= height;
    dropIndex += Math.sign(offset);
  }
  return dropIndex;
}

/** Returns how `move` changes the index of another row. */
export function getIndexShift(
  index: number,
  {fromIndex, toIndex}: Move,
): -1 | 0 | 1 {
  if (index > fromIndex && index <= toIndex) {
    return -1;
  }
  return index < fromIndex && index >= toIndex ? 1 : 0;
}
