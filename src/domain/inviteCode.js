import {INVITE_LINK_PREFIX} from '../config/links';
import {normalizeCrockford, splitIntoGroups} from './crockford';

const INVITE_CODE_LENGTH = 8;
const CODE_IN_LINK = /\/join\/([\w-]+)/i;

/** Returns the unvalidated code of the invite link in `text`, or undefined when there is no link. */
export const extractLinkedCode = text => text.match(CODE_IN_LINK)?.[1];

/** Accepts a typed code, an invite link or a message that contains one. Returns the canonical code or null. */
export const normalizeInviteCode = text =>
  normalizeCrockford(extractLinkedCode(text) ?? text, INVITE_CODE_LENGTH);

export const formatInviteCode = code => splitIntoGroups(code).join(' ');

export const buildInviteLink = code => `${INVITE_LINK_PREFIX}${code}`;
