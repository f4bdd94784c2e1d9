import AdPlaceholder from './AdPlaceholder';
import {createFakeRecoveryKeyBackup} from './recoveryKeyBackup.fake';

/** The stand-ins that a debug build and the preview share. */
export const createStandIns = ({googleUrl}) => ({
  AdSlot: AdPlaceholder,
  recoveryKeyBackup: createFakeRecoveryKeyBackup(googleUrl),
});
