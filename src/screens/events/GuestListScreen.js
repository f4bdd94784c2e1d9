import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppBar from '../../components/AppBar';
import ChipSelector from '../../components/ChipSelector';
import ErrorState from '../../components/ErrorState';
import ListRow from '../../components/ListRow';
import MemberAvatar from '../../components/MemberAvatar';
import OrgStatusBanner from '../../components/OrgStatusBanner';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import Tag from '../../components/Tag';
import {GUTTER, RADII, SPACING} from '../../constants/theme';
import {useMember} from '../../hooks/useMembers';
import {joinDetails} from '../../i18n/formatters';
import {RowsSkeleton} from './components/EventSkeletons';
import EventUnavailable from './components/EventUnavailable';
import {formatResponse} from './eventFormatters';
import {useEvent} from './hooks/useEvent';
import {useGuests} from './hooks/useGuests';

const GuestRow = ({userId, isOrganiser, onPress}) => {
  const {t} = useTranslation();
  const {name, teamNames} = useMember(userId);
  return (
    <ListRow
      leading={<MemberAvatar userId={userId} />}
      title={name}
      subtitle={joinDetails(...teamNames)}
      trailing={
        isOrganiser && (
          <Tag tone="primary" label={t('events.guests.organiser')} />
        )
      }
      onPress={onPress}
      style={styles.row}
    />
  );
};

const GuestListScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const eventQuery = useEvent(route.params.eventId);
  const guests = useGuests(route.params.eventId);
  const [response, setResponse] = useState('yes');
  const {event} = eventQuery;

  if (!event) {
    return <EventUnavailable query={eventQuery} />;
  }

  const renderGuests = () => {
    if (guests.isLoading) {
      return (
        <RowsSkeleton size={40} radius={RADII.pill} style={styles.skeleton} />
      );
    }
    if (guests.errorCode) {
      return (
        <ErrorState errorCode={guests.errorCode} onRetry={guests.loadMore} />
      );
    }
    return guests.guestIds[response].length === 0 ? (
      <StateView
        illustration="empty-chats"
        title={t(`events.guests.empty.${response}`)}
      />
    ) : (
      <FlashList
        key={response}
        data={guests.guestIds[response]}
        keyExtractor={userId => userId}
        renderItem={({item: userId}) => (
          <GuestRow
            userId={userId}
            isOrganiser={userId === event.authorId}
            onPress={() => navigation.navigate('MemberProfile', {userId})}
          />
        )}
      />
    );
  };

  return (
    <Screen
      header={
        <AppBar title={t('events.guests.title')} subtitle={event.data.title} />
      }>
      <OrgStatusBanner />
      <ChipSelector
        label={t('events.guests.filter')}
        options={Object.entries(guests.guestIds).map(([value, userIds]) => ({
          value,
          label: formatResponse(
            value,
            guests.isLoaded ? userIds.length : undefined,
          ),
        }))}
        value={response}
        onChange={setResponse}
        style={styles.filters}
      />
      {renderGuests()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: {marginVertical: 6},
  row: {paddingHorizontal: GUTTER},
  skeleton: {paddingHorizontal: GUTTER, paddingTop: SPACING.sm},
});

export default GuestListScreen;
