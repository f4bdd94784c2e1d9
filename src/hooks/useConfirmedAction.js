import {useState} from 'react';
import {useAsyncAction} from './useAsyncAction';
import {useOverlays} from './useOverlays';

/**
 * Like `useAsyncAction`, after a confirmation. `describeAction(...args)` returns the dialog's options with
 * `onConfirm()` and an optional `successMessage`. The dialog is destructive unless the options say otherwise.
 */
export const useConfirmedAction = describeAction => {
  const {confirmAction, showSnackbar} = useOverlays();
  const [isConfirming, setIsConfirming] = useState(false);

  const [runAction, isRunning] = useAsyncAction(async (...args) => {
    const {onConfirm, successMessage, ...options} = await describeAction(
      ...args,
    );
    setIsConfirming(true);
    const isConfirmed = await confirmAction({isDestructive: true, ...options});
    setIsConfirming(false);
    if (isConfirmed) {
      await onConfirm?.();
      if (successMessage) {
        showSnackbar(successMessage);
      }
    }
  });

  return [runAction, isRunning && !isConfirming];
};
