import {ATTENDANCE_POLICIES} from './attendance.js';
import {LEAVE_POLICIES} from './leave.js';
import {denyAll, isAdmin, isAuthorAndAdmin, matchAllMembers} from './rules.js';
import {SHIFT_POLICIES} from './shifts.js';

// The `authorId` of an attendance, leave or shift record is the member it concerns; `updatedBy` is its writer.
export const WORK_POLICIES = {
  ...ATTENDANCE_POLICIES,
  ...LEAVE_POLICIES,
  ...SHIFT_POLICIES,
  org_settings: {
    readers: matchAllMembers,
    canCreate: isAuthorAndAdmin,
    canUpdate: isAdmin,
    canDelete: denyAll,
    uniqueBy: [],
    isLogged: true,
  },
};
