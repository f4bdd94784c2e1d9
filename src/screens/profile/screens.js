import ProfileScreen from './ProfileScreen';

/** Screens that need a signed-in user but no open organisation. */
export const ACCOUNT_SCREENS = {
  Account: {component: ProfileScreen},
};

/** Also reachable before sign-in. */
export const LEGAL_SCREENS = {};

export const PROFILE_SCREENS = {};
