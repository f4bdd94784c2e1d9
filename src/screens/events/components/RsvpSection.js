import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AvatarStack from '../../../components/AvatarStack';
import Button from '../../../components/Button';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import {SPACING} from '../../../constants/theme';
import {isEventActive} from '../../../domain/events/schedule';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {useGuests} from '../hooks/useGuests';
import RsvpControl from './RsvpControl';

const RsvpSection = ({event, nowMs}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {events} = useOrg();
  const canWrite = useCanWrite();
  const guests = useGuests(event.id);
  const [addToCalendar] = useAsyncAction(() => events.shareCalendarFile(event));
  const isActive = isEventActive(event.data, nowMs);
  const goingIds = guests.guestIds.yes;

  return (
    <>
      {isActive && <RsvpControl guests={guests} isDisabled={!canWrite} />}
      {guests.ownRsvp?.syncState === 'failed' && (
        <FailedWriteNotice record={guests.ownRsvp} />
      )}
      <View style={styles.links}>
        <Button
          isCompact
          variant="plain"
          icon="account-multiple-outline"
          leading={
            goingIds.length > 0 ? <AvatarStack userIds={goingIds} /> : undefined
          }
          label={t('events.guests.title')}
          onPress={() => navigation.navigate('GuestList', {eventId: event.id})}
          style={styles.link}
        />
        {isActive && (
          <Button
            isCompact
            variant="text"
            icon="calendar-plus"
            label={t('events.detail.addToCalendar')}
            onPress={addToCalendar}
            style={styles.link}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  link: {paddingHorizontal: 0, paddingVertical: 0},
});

export default RsvpSection;
