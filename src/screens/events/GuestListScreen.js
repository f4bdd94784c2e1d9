import {FlashList} from '@shopify/flash-list';
import sortBy from 'lodash/sortBy';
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
import {useIsLargeText} from '../../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const {event} = eventQuery;

  if (!event) {
    return <EventUnavailable query={eventQuery} />;
  }

  const organiserProps = isLargeText
    ? {subtitle: t('events.guests.organiser')}
    : {trailing: <Tag tone="primary" label={t('events.guests.organiser')} />};

  const renderGuests = () => {
    if (guests.isLoading) {
      return (
        <RowsSkeleton rowCount={8} imageSize={40} style={styles.skeleton} />
      );
    }
    if (guests.errorCode) {
      return (
        <ErrorState errorCode={guests.errorCode} onRetry={guests.loadMore} />
      );
    }
    return guests.guestIds[response].length === 0 ? (
      <StateView
        illustration="empty-people"
        title={t(`events.guests.empty.${response}`)}
        body={t('events.guests.emptyBody')}
      />
    ) : (
      <FlashList
        key={response}
        data={sortBy(
          guests.guestIds[response],
          userId => userId !== event.authorId,
        )}
        keyExtractor={userId => userId}
        renderItem={({item: userId}) => (
          <MemberLinkRow
            userId={userId}
            {...(userId === event.authorId && organiserProps)}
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
