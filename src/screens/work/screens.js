import {defineAdminScreen} from '../admin/defineAdminScreen';
import AttendanceCorrectionScreen from './attendance/AttendanceCorrectionScreen';
import AttendanceScreen from './attendance/AttendanceScreen';
import MissingCheckOutScreen from './attendance/MissingCheckOutScreen';
import TeamAttendanceScreen from './attendance/TeamAttendanceScreen';
import LeaveDetailScreen from './leave/LeaveDetailScreen';
import LeaveRequestScreen from './leave/LeaveRequestScreen';
import LeaveScreen from './leave/LeaveScreen';
import LeaveSettingsScreen from './leave/LeaveSettingsScreen';
import ScheduleScreen from './schedule/ScheduleScreen';
import ShiftEditorScreen from './schedule/ShiftEditorScreen';

// These screens copy their params into state, so other params need another instance.
const getId = ({params}) => JSON.stringify(params ?? {});

export const WORK_SCREENS = {
  Attendance: {component: AttendanceScreen, getId},
  AttendanceCorrection: defineAdminScreen(AttendanceCorrectionScreen),
  MissingCheckOut: {component: MissingCheckOutScreen},
  TeamAttendance: defineAdminScreen(TeamAttendanceScreen),
  Leave: {component: LeaveScreen},
  LeaveDetail: {component: LeaveDetailScreen, getId},
  LeaveRequest: {component: LeaveRequestScreen},
  LeaveSettings: defineAdminScreen(LeaveSettingsScreen),
  Schedule: {component: ScheduleScreen, getId},
  ShiftEditor: defineAdminScreen(ShiftEditorScreen),
};
