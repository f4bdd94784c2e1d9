import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AvatarStack from '../../../components/AvatarStack';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import MemberAvatar from '../../../components/MemberAvatar';
import SyncTag from '../../../components/SyncTag';
import {findUnsyncedRecord, isCommitted} from '../../../domain/syncState';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useMember} from '../../../hooks/useMembers';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {useRecords} from '../../../hooks/useRecords';

/** Who added the activity and its sync state. Its author also gets Edit, and sees who has sent a photo. */
const ActivityFacts = ({activity, event, areChildrenLoaded}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const isLargeText = useIsLargeText();
  const author = useMember(activity.authorId);
  const isAuthor = useOrg().userId === activity.authorId;
  const [questionSet] = useRecords('question_set', activity.id);
  const submissions = useRecords('photo_submission', activity.id).filter(
    isCommitted,
  );
  const isPhotoRound = activity.data.template === 'baby_photo';
  const unsyncedRecord = findUnsyncedRecord([activity, questionSet]);
  const answersKey = questionSet?.data.hasAuthorSeenAnswers
    ? 'answersSeen'
    : 'answersHidden';

  return (
    <>
      {unsyncedRecord?.syncState === 'failed' && (
        <FailedWriteNotice record={unsyncedRecord} />
      )}
      <ListGroup>
        <ListRow
          leading={
            !isLargeText && (
              <MemberAvatar userId={activity.authorId} size={36} />
            )
          }
          title={t(
            isAuthor
              ? 'activities.detail.addedByYou'
              : 'activities.detail.addedBy',
            {name: author.name},
          )}
          subtitle={
            event && t('activities.detail.forEvent', {title: event.data.title})
          }
          trailing={
            unsyncedRecord?.syncState === 'pending' && (
              <SyncTag syncState="pending" />
            )
          }
        />
        {isAuthor && isPhotoRound && areChildrenLoaded && (
          <ListRow
            icon="image-multiple-outline"
            title={t('activities.detail.photoCount', {
              count: submissions.length,
            })}
            subtitle={t('activities.detail.photosHidden')}
            trailing={
              <AvatarStack
                userIds={submissions.map(({authorId}) => authorId)}
                borderColor="surface"
              />
            }
          />
        )}
        {isAuthor &&
          canWrite &&
          (Boolean(questionSet) || areChildrenLoaded) && (
            <ListRow
              icon="pencil-outline"
              title={t('activities.editor.editTitle')}
              subtitle={
                !isPhotoRound &&
                t(
                  `activities.detail.${questionSet ? answersKey : 'questionsMissing'}`,
                )
              }
              onPress={() =>
                navigation.navigate('ActivityEditor', {
                  eventId: activity.parentId,
                  activityId: activity.id,
                })
              }
            />
          )}
      </ListGroup>
    </>
  );
};

export default ActivityFacts;
