import {useTranslation} from 'react-i18next';
import ListGroup from '../../../../components/ListGroup';
import ListRow from '../../../../components/ListRow';
import MemberAvatar from '../../../../components/MemberAvatar';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useMemberNames} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import {joinLines} from '../../../../i18n/formatters';
import {formatDateAndTime} from '../../../../i18n/workFormatters';
import {STATUS_APPEARANCE} from './LeaveStatusTag';

/** Who requested, decided and cancelled the leave, with what they wrote. */
const LeaveTimeline = ({request}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const getMemberName = useMemberNames();
  const isLargeText = useIsLargeText();
  const {decision, cancellation} = request;

  // A write that is still in the outbox has no `updatedBy`, and is the viewer's.
  const describeStep = (step, {updatedBy = userId, createdAt}, text) => ({
    title: t(`work.timeline.${step}`, {
      name:
        updatedBy === userId
          ? t('work.timeline.you')
          : getMemberName(updatedBy),
    }),
    subtitle: joinLines(
      formatDateAndTime(createdAt),
      text && t('work.quote', {text}),
    ),
  });

  return (
    <ListGroup>
      <ListRow
        leading={
          !isLargeText && <MemberAvatar userId={request.userId} size={36} />
        }
        {...describeStep(
          'requested',
          {updatedBy: request.userId, createdAt: request.requestedAt},
          request.reason,
        )}
      />
      {decision && (
        <ListRow
          {...STATUS_APPEARANCE[decision.data.status]}
          {...describeStep(decision.data.status, decision, decision.data.note)}
        />
      )}
      {cancellation && (
        <ListRow
          {...STATUS_APPEARANCE.cancelled}
          {...describeStep('cancelled', cancellation)}
        />
      )}
    </ListGroup>
  );
};

export default LeaveTimeline;
