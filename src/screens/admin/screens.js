import AdminConsoleScreen from './console/AdminConsoleScreen';
import RenameOrgScreen from './console/RenameOrgScreen';
import {defineAdminScreen} from './defineAdminScreen';
import DriveScreen from './drive/DriveScreen';
import HistoryPersonScreen from './history/HistoryPersonScreen';
import HistoryScreen from './history/HistoryScreen';
import ChooseAdminScreen from './members/ChooseAdminScreen';
import MembersScreen from './members/MembersScreen';
import TeamDetailScreen from './teams/TeamDetailScreen';
import TeamFormScreen from './teams/TeamFormScreen';
import TeamMembersScreen from './teams/TeamMembersScreen';
import TeamsScreen from './teams/TeamsScreen';

export const ADMIN_SCREENS = {
  AdminConsole: defineAdminScreen(AdminConsoleScreen),
  RenameOrg: defineAdminScreen(RenameOrgScreen),
  Members: defineAdminScreen(MembersScreen),
  ChooseAdmin: defineAdminScreen(ChooseAdminScreen),
  Teams: defineAdminScreen(TeamsScreen),
  TeamDetail: defineAdminScreen(TeamDetailScreen),
  TeamForm: defineAdminScreen(TeamFormScreen),
  TeamMembers: defineAdminScreen(TeamMembersScreen),
  History: defineAdminScreen(HistoryScreen),
  HistoryPerson: defineAdminScreen(HistoryPersonScreen),
  Drive: defineAdminScreen(DriveScreen),
};
