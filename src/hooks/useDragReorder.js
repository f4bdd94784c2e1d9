import {useEffect, useRef} from 'react';
import {scheduleOnRN} from 'react-native-worklets';

// Longer than the list's drop animation.
const DROP_TIMEOUT_MS = 400;

/**
 * Returns the props of a reorderable list of `items`, which calls `moveItem(item, index)` once per drop.
 * The list skips `onReorder` when a row is released exactly on its new offset, so a timeout commits that drop.
 */
export const useDragReorder = (items, moveItem) => {
  const pendingDropRef = useRef(null);

  useEffect(() => () => clearTimeout(pendingDropRef.current?.timer), []);

  const commitDrop = () => {
    const drop = pendingDropRef.current;
    pendingDropRef.current = null;
    if (drop) {
      clearTimeout(drop.timer);
      moveItem(drop.item, drop.index);
    }
  };
  const recordDrop = ({from, to}) => {
    if (from !== to) {
      const timer = setTimeout(commitDrop, DROP_TIMEOUT_MS);
      pendingDropRef.current = {item: items[from], index: to, timer};
    }
  };

  return {
    data: items,
    // The index remounts a moved row, which clears its drag offset.
    keyExtractor: (item, index) => `${item.id}:${index}`,
    onReorder: commitDrop,
    onDragEnd: move => {
      'worklet';
      scheduleOnRN(recordDrop, move);
    },
  };
};
