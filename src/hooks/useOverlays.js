import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

/** Whether a confirmation dialog is waiting for its answer. */
export const DialogOpenContext = createContext(false);

/** Returns `{showSnackbar, showError, confirmAction, showActionSheet}`; see `OverlayProvider`. */
export const useOverlays = () => useContext(OverlayContext);
