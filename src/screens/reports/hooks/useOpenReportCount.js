import {useStore} from 'zustand';
import {useOrg} from '../../../hooks/useOrg';

export const useOpenReportCount = () =>
  useStore(useOrg().reports.store, state => state.openCount);
