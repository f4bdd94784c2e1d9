import {useEffect, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

export const DRAG_DELAY_MS = 350;

// Longer than the list's drop animation.
const DROP_COMMIT_DELAY_MS = 400;

// Later than a row's long press, so that it takes no touch from scrolling or the back swipe.
const createPanGesture = () =>
  Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20);

/** Returns the props of a `ReorderableList` of `questions`. `moveQuestion(question, index)` must be idempotent. */
export const useDragReorder = (questions, moveQuestion) => {
  const panGesture = useMemo(createPanGesture, []);
  const [drop, setDrop] = useState(null);
  const recordDrop = ({from, to}) => {
    if (from !== to) {
      setDrop({commitMove: () => moveQuestion(questions[from], to)});
    }
  };

  // The list skips `onReorder` when a row is released exactly on its new offset, so every drop is committed again.
  useEffect(() => {
    const timer = drop && setTimeout(drop.commitMove, DROP_COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [drop]);

  return {
    data: questions,
    // The index remounts a moved row, which clears its drag offset.
    keyExtractor: (question, index) => `${question.id}:${index}`,
    panGesture,
    onReorder: ({from, to}) => moveQuestion(questions[from], to),
    onDragEnd: move => {
      'worklet';
      scheduleOnRN(recordDrop, move);
    },
  };
};
