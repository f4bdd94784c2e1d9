import account from './account.json';
import activities from './activities.json';
import admin from './admin.json';
import billing from './billing.json';
import chat from './chat.json';
import common from './common.json';
import events from './events.json';
import feed from './feed.json';
import games from './games.json';
import legal from './legal.json';
import media from './media.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import reports from './reports.json';
import work from './work.json';

const AREAS = {
  account,
  activities,
  admin,
  billing,
  chat,
  common,
  events,
  feed,
  games,
  legal,
  media,
  notifications,
  onboarding,
  profile,
  reports,
  work,
};

// Each area lists the error codes that it introduces.
export default {
  ...AREAS,
  errors: Object.assign({}, ...Object.values(AREAS).map(area => area.errors)),
};
