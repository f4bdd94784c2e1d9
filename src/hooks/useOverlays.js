import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

/** Returns `{showSnackbar, showError, confirmAction, showActionSheet}`; see `OverlayProvider`. */
export const useOverlays = () => useContext(OverlayContext);
