const LINK_PREFIX = 'ourfold://';
export const AUTH_REDIRECT_URI = `${LINK_PREFIX}auth`;
export const INVITE_LINK_PREFIX = `${LINK_PREFIX}join/`;
