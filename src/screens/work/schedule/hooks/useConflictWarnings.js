import {useTranslation} from 'react-i18next';
import {useMemberNames} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import {formatInstantDate, formatShift} from '../../../../i18n/workFormatters';

const MAX_LISTED_CONFLICT_COUNT = 3;

/** Returns `listWarnings(drafts)`, which resolves to the sentences that an admin confirms before saving. */
export const useConflictWarnings = () => {
  const {t} = useTranslation();
  const {work} = useOrg();
  const getMemberName = useMemberNames();

  const formatConflict = ({kind, shift, otherShift}) =>
    t(`work.conflicts.sentences.${kind}`, {
      name: getMemberName(shift.userId),
      date: formatInstantDate(shift.start),
      otherShift: otherShift && formatShift(otherShift),
    });

  return async drafts => {
    const {conflicts, isComplete} = await work.checkShiftConflicts(drafts);
    const unlistedCount = conflicts.length - MAX_LISTED_CONFLICT_COUNT;
    return [
      ...conflicts.slice(0, MAX_LISTED_CONFLICT_COUNT).map(formatConflict),
      unlistedCount > 0 && t('work.conflicts.more', {count: unlistedCount}),
      !isComplete && t('work.conflicts.incomplete'),
    ].filter(Boolean);
  };
};
