import common from './common.json';
import feed from './feed.json';
import onboarding from './onboarding.json';
import profile from './profile.json';

const AREAS = {
  common,
  feed,
  onboarding,
  profile,
};

// Each area lists the error codes that it introduces.
export default {
  ...AREAS,
  errors: Object.assign({}, ...Object.values(AREAS).map(area => area.errors)),
};
