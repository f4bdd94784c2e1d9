import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {SPACING} from '../../../constants/theme';
import {findFailedRecord} from '../../../domain/syncState';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useCanWrite, useIsAdmin, useOrg} from '../../../hooks/useOrg';
import {useOwnRecord} from '../../../hooks/useOwnRecord';
import {useAudience} from '../hooks/useAudience';

const AudienceLink = ({announcement}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {acknowledged, pending} = useAudience(announcement);
  return (
    <Touchable
      feedback="opacity"
      hitSlop={13}
      onPress={() =>
        navigation.navigate('Acknowledgements', {
          announcementId: announcement.id,
        })
      }
      style={styles.link}>
      <Text variant="labelMedium" color="onPrimaryFixed">
        {t('feed.announcement.progress', {
          count: acknowledged.length,
          total: acknowledged.length + pending.length,
        })}
      </Text>
      <Icon name="chevron-right" size={18} color="onPrimaryFixed" />
    </Touchable>
  );
};

/** "Got it" until the member has tapped it and, for admins, how many have. */
const AnnouncementActions = ({announcement}) => {
  const {t} = useTranslation();
  const {feed, userId} = useOrg();
  const {haptics} = useAdapters();
  const isAdmin = useIsAdmin();
  const canWrite = useCanWrite();
  const acknowledgement = useOwnRecord('acknowledgement', announcement.id);
  const canAcknowledge =
    canWrite && !acknowledgement && announcement.authorId !== userId;
  const failedRecord = findFailedRecord([announcement, acknowledgement]);
  const [acknowledgeAnnouncement] = useAsyncAction(() => {
    haptics.playFeedback('success');
    return feed.acknowledgeAnnouncement(announcement.id);
  });

  if (failedRecord) {
    return <FailedWriteNotice record={failedRecord} style={styles.notice} />;
  }
  return (
    (canAcknowledge || isAdmin) && (
      <View style={styles.actions}>
        {canAcknowledge && (
          <Button
            isCompact
            variant="navy"
            icon="check"
            label={t('feed.announcement.gotIt')}
            onPress={acknowledgeAnnouncement}
          />
        )}
        {isAdmin && <AudienceLink announcement={announcement} />}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  notice: {width: '100%'},
  link: {flexDirection: 'row', alignItems: 'center'},
});

export default AnnouncementActions;
