import {useRef, useState} from 'react';
import {useOverlays} from './useOverlays';

/**
 * Returns `[runAction, isRunning]`. A call during a run is ignored, so a double tap acts once.
 * A failure goes to `onError`, by default a snackbar.
 */
export const useAsyncAction = (action, {onError} = {}) => {
  const {showError} = useOverlays();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      if (error.name !== 'AppError') {
        console.error(error);
      }
      (onError ?? showError)(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
};
