import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const OrgContext = createContext(null);

/** The client of the open organisation, or null when none is open. */
export const useOrg = () => useContext(OrgContext);

/** Selects from the snapshot. An organisation's screens render only once it has one. */
export const useSnapshot = (selector = snapshot => snapshot) =>
  useStore(useOrg().snapshot.store, state => selector(state.snapshot));

export const useIsAdmin = () =>
  useSnapshot(snapshot => snapshot.role === 'admin');

export const useIsOwner = () => {
  const {userId} = useOrg();
  return useSnapshot(snapshot => snapshot.ownerId === userId);
};

/** False for a member of a paused organisation. */
export const useCanWrite = () =>
  useSnapshot(snapshot => !snapshot.isPaused || snapshot.role === 'admin');
