import {useStore} from 'zustand';
import {useClient} from './useClient';

export const usePreference = name =>
  useStore(useClient().preferences.store, state => state[name]);
