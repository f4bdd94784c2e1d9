import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {ScrollViewContainer} from 'react-native-reorderable-list';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import LinkedText from '../../components/LinkedText';
import OrgStatusBanner from '../../components/OrgStatusBanner';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import {GUTTER, SPACING} from '../../constants/theme';
import {getCoverName} from '../../domain/events/covers';
import {hasEventEnded} from '../../domain/events/schedule';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useServerTime} from '../../hooks/useServerTime';
import EventResults from '../games/components/EventResults';
import ActivitySection from './components/ActivitySection';
import EventCover from './components/EventCover';
import EventSummary from './components/EventSummary';
import EventTopBar, {TOP_BAR_HEIGHT} from './components/EventTopBar';
import EventUnavailable from './components/EventUnavailable';
import GallerySection from './components/GallerySection';
import RsvpSection from './components/RsvpSection';
import {useEvent} from './hooks/useEvent';

const COVER_HEIGHT = 172;
const COMPACT_COVER_HEIGHT = 104;
// A longer description gets its own section, so that it does not push the RSVP out of view.
const MAX_INLINE_DESCRIPTION_LENGTH = 140;
const LIGHT_COVER_NAMES = ['sunset', 'hills'];

const EventDetail = ({event}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const nowMs = useServerTime();
  const coverHeight = useIsShortScreen() ? COMPACT_COVER_HEIGHT : COVER_HEIGHT;
  const [isOverCover, setIsOverCover] = useState(true);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    scrollOffset.set(contentOffset.y);
  });
  useAnimatedReaction(
    () => scrollOffset.get() < coverHeight - TOP_BAR_HEIGHT,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsOverCover, current);
      }
    },
  );
  const hasEnded = hasEventEnded(event.data, nowMs);
  const {description} = event.data;
  const hasLongDescription = description.length > MAX_INLINE_DESCRIPTION_LENGTH;
  const coverName = getCoverName(event);
  const hasLightCover = LIGHT_COVER_NAMES.includes(coverName);
  const coverStatusBarStyle = hasLightCover ? 'dark-content' : 'light-content';

  return (
    <Screen
      edges={[]}
      statusBarStyle={isOverCover ? coverStatusBarStyle : undefined}>
      <EventTopBar
        event={event}
        nowMs={nowMs}
        isOverCover={isOverCover}
        hasStatusBarBackdrop={isOverCover && !hasLightCover}
      />
      <ScrollViewContainer
        onScroll={handleScroll}
        contentContainerStyle={{paddingBottom: insets.bottom}}>
        <EventCover name={coverName} height={insets.top + coverHeight} />
        <OrgStatusBanner />
        <View style={styles.sections}>
          <View style={styles.overview}>
            <EventSummary
              event={event}
              nowMs={nowMs}
              showsDescription={!hasLongDescription}
            />
            <RsvpSection event={event} nowMs={nowMs} />
          </View>
          {hasLongDescription && (
            <View style={styles.about}>
              <SectionHeader title={t('events.detail.about')} />
              <LinkedText color="onSurfaceVariant">{description}</LinkedText>
            </View>
          )}
          {!hasEnded && <ActivitySection event={event} />}
          <EventResults eventId={event.id} />
          <GallerySection eventId={event.id} />
          {hasEnded && <ActivitySection event={event} />}
        </View>
      </ScrollViewContainer>
    </Screen>
  );
};

const EventDetailScreen = ({route}) => {
  const query = useEvent(route.params.eventId);
  return query.event ? (
    <EventDetail event={query.event} />
  ) : (
    <EventUnavailable query={query} />
  );
};

const styles = StyleSheet.create({
  sections: {gap: SPACING.xl, padding: GUTTER},
  about: {gap: SPACING.sm},
  overview: {gap: SPACING.md},
});

export default EventDetailScreen;
