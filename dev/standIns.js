import {createFakeBilling} from '../test/billing.fake';
import AdPlaceholder from './AdPlaceholder';
import {createFakePushGateway} from './push.fake';
import {createFakeRecoveryKeyBackup} from './recoveryKeyBackup.fake';

/** The stand-ins that a debug build and the preview share. The console reaches them as `standIns`. */
export const createStandIns = ({googleUrl}) => {
  global.standIns = {
    AdSlot: AdPlaceholder,
    billing: createFakeBilling(),
    pushGateway: createFakePushGateway(),
    recoveryKeyBackup: createFakeRecoveryKeyBackup(googleUrl),
  };
  return global.standIns;
};
