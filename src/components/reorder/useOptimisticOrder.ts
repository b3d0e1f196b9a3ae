import {useState} from 'react';

/** Items passed to the setter replace `items` until the order of `items` itself changes. */
export function useOptimisticOrder<Item extends {id: string}>(
  items: readonly Item[],
) {
  const orderKey = items.map(item => item.id).join();
  const [previousOrderKey, setPreviousOrderKey] = useState(orderKey);
  const [optimisticItems, setOptimisticItems] = useState<Item[] | null>(null);
  if (orderKey !== previousOrderKey) {
    setPreviousOrderKey(orderKey);
    setOptimisticItems(null);
  }
  return [optimisticItems ?? items, setOptimisticItems] as const;
}
