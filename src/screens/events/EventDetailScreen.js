import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {ScrollViewContainer} from 'react-native-reorderable-list';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import OrgStatusBanner from '../../components/OrgStatusBanner';
import Screen from '../../components/Screen';
import {GUTTER, SPACING} from '../../constants/theme';
import {selectCoverName} from '../../domain/events/details';
import {hasEventEnded} from '../../domain/events/schedule';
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
const LIGHT_COVER_NAMES = ['sunset', 'hills'];

const EventDetail = ({event}) => {
  const insets = useSafeAreaInsets();
  const nowMs = useServerTime();
  const [isOverCover, setIsOverCover] = useState(true);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    scrollOffset.set(contentOffset.y);
  });
  useAnimatedReaction(
    () => scrollOffset.get() < COVER_HEIGHT - TOP_BAR_HEIGHT,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsOverCover, current);
      }
    },
  );
  const hasEnded = hasEventEnded(event.data, nowMs);
  const hasLightCover = LIGHT_COVER_NAMES.includes(selectCoverName(event.id));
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
        <EventCover eventId={event.id} height={insets.top + COVER_HEIGHT} />
        <OrgStatusBanner />
        <View style={styles.sections}>
          <View style={styles.overview}>
            <EventSummary event={event} nowMs={nowMs} />
            <RsvpSection event={event} nowMs={nowMs} />
          </View>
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
  overview: {gap: SPACING.md},
});

export default EventDetailScreen;
