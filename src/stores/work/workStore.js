import {runInBackground} from '../../services/concurrency';
import {createAttendanceActions} from './attendanceActions';
import {createLeaveActions} from './leaveActions';
import {selectSettings} from './selectors';
import {createShiftActions} from './shiftActions';

const CLOCK_OFFSET_NAME = 'clockOffsetMs';

/** Keeps the server's clock across launches, for a check-in made before the phone reconnects. */
const persistClockOffset = async ({client, durableStorage, onClose}) => {
  const {store, restoreClockOffset} = client.heartbeat;
  const saveOffset = ({clockOffsetMs, isMeasured}) => {
    if (isMeasured) {
      runInBackground(durableStorage.setItem(CLOCK_OFFSET_NAME, clockOffsetMs));
    }
  };
  restoreClockOffset((await durableStorage.getItem(CLOCK_OFFSET_NAME)) ?? 0);
  saveOffset(store.getState());
  onClose(store.subscribe(saveOffset));
};

export const createWorkStore = org => ({
  ...createAttendanceActions(org),
  ...createLeaveActions(org),
  ...createShiftActions(org),
  saveSettings: settings =>
    org.records.saveRecord({
      type: 'org_settings',
      data: {...settings, previous: selectSettings(org.records)},
    }),
  load: () => persistClockOffset(org),
});
