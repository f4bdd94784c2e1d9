import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const ClientContext = createContext(null);

export const useClient = () => useContext(ClientContext);

export const useAdapters = () => useClient().adapters;

export const useUser = () =>
  useStore(useClient().session.store, state => state.user);

export const useIsOffline = () =>
  useStore(useClient().connection.store, state => state.isOffline);
