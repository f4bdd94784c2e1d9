import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import IconCircle from '../../../components/IconCircle';
import MediaImage from '../../../components/MediaImage';
import SyncTag from '../../../components/SyncTag';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {RADII, SPACING} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {useOwnRecord} from '../../../hooks/useOwnRecord';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {deleteOrDiscardRecord} from '../../../stores/records/actions';
import {useConfirmation} from '../hooks/useConfirmation';
import {usePhotoChooser} from '../hooks/usePhotoChooser';

/** The user's own photo for Whose Baby Photo. */
const PhotoSubmissionCard = ({activityId}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const org = useOrg();
  const isLargeText = useIsLargeText();
  const canWrite = useCanWrite();
  const confirmStep = useConfirmation();
  const submission = useOwnRecord('photo_submission', activityId);

  const [choosePhoto, isSubmitting] = usePhotoChooser(asset =>
    org.activities.submitPhoto(activityId, asset),
  );
  const [removePhoto] = useAsyncAction(async () => {
    if (await confirmStep('removePhoto')) {
      await deleteOrDiscardRecord(org, submission.id);
    }
  });

  return (
    <>
      <View style={styles.card}>
        <View style={[styles.summary, !isLargeText && styles.inlineSummary]}>
          {submission ? (
            <MediaImage
              item={submission.data.media}
              label={t('activities.submission.title')}
              style={styles.photo}
            />
          ) : (
            <IconCircle icon="baby-face-outline" tone="red" size={64} />
          )}
          <View style={styles.texts}>
            {submission?.syncState === 'pending' && (
              <SyncTag syncState="pending" />
            )}
            {submission?.syncState === 'synced' && (
              <Tag
                tone="success"
                icon="check"
                label={t('activities.submission.sent')}
              />
            )}
            <Text variant="titleMedium">
              {t(
                submission
                  ? 'activities.submission.title'
                  : 'activities.submission.emptyTitle',
              )}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('activities.submission.privacy')}
            </Text>
          </View>
        </View>
        {canWrite && (
          <View style={styles.actions}>
            <Button
              isCompact={Boolean(submission)}
              variant={submission ? 'secondary' : 'primary'}
              icon="image-plus-outline"
              label={t(
                submission
                  ? 'activities.submission.replace'
                  : 'activities.submission.add',
              )}
              isLoading={isSubmitting}
              onPress={choosePhoto}
              style={styles.action}
            />
            {submission && (
              <Button
                isCompact
                variant="outlined"
                label={t('activities.photo.remove')}
                onPress={removePhoto}
                style={styles.action}
              />
            )}
          </View>
        )}
      </View>
      {submission?.syncState === 'failed' && (
        <FailedWriteNotice record={submission} />
      )}
    </>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      gap: SPACING.lg,
      padding: SPACING.lg,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    summary: {gap: SPACING.lg},
    inlineSummary: {flexDirection: 'row', alignItems: 'center'},
    photo: {
      width: 96,
      height: 116,
      borderRadius: RADII.control,
      transform: [{rotate: '-3deg'}],
    },
    texts: {flexShrink: 1, alignItems: 'flex-start', gap: SPACING.xs},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    action: {flexGrow: 1},
  });

export default PhotoSubmissionCard;
