import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ChipSelector from '../../components/ChipSelector';
import ErrorState from '../../components/ErrorState';
import MemberLinkRow from '../../components/MemberLinkRow';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import Tag from '../../components/Tag';
import {GUTTER, SPACING} from '../../constants/theme';
import {formatResponse} from '../../i18n/eventFormatters';
import {RowsSkeleton} from './components/EventSkeletons';
import EventUnavailable from './components/EventUnavailable';
import {useEvent} from './hooks/useEvent';
import {useGuests} from './hooks/useGuests';

const GuestListScreen = ({route}) => {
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
      return <RowsSkeleton imageSize={40} style={styles.skeleton} />;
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
          <MemberLinkRow
            userId={userId}
            trailing={
              userId === event.authorId && (
                <Tag tone="primary" label={t('events.guests.organiser')} />
              )
            }
          />
        )}
      />
    );
  };

  return (
    <Screen
      header={
        <OrgAppBar
          title={t('events.guests.title')}
          subtitle={event.data.title}
        />
      }>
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
  skeleton: {paddingHorizontal: GUTTER, paddingTop: SPACING.sm},
});

export default GuestListScreen;
