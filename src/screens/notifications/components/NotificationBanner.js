import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {isRouteOpen, shouldShowBanner} from '../../../domain/notifications';
import {useOrg} from '../../../hooks/useOrg';
import {openEntry} from '../openEntry';
import BannerCard from './BannerCard';

const useCurrentRoute = navigationRef => {
  const [route, setRoute] = useState();
  useEffect(() => {
    const updateRoute = () => setRoute(navigationRef.getCurrentRoute());
    updateRoute();
    return navigationRef.addListener('state', updateRoute);
  }, [navigationRef]);
  return route;
};

/** Connects notifications to the navigator: announces live changes, and opens a tapped one. */
const NotificationBanner = ({navigationRef}) => {
  const {notifications} = useOrg();
  const {entries, bannerEntry, requestedEntry} = useStore(notifications.store);
  const currentRoute = useCurrentRoute(navigationRef);
  const isVisible = Boolean(
    bannerEntry && currentRoute && shouldShowBanner(bannerEntry, currentRoute),
  );

  useEffect(() => {
    notifications.markEntriesRead(({route}) =>
      isRouteOpen(route, currentRoute),
    );
  }, [notifications, entries, currentRoute]);

  // A suppressed banner must not appear on the next screen.
  useEffect(() => {
    if (bannerEntry && !isVisible) {
      notifications.dismissBanner();
    }
  }, [notifications, bannerEntry, isVisible]);

  useEffect(() => {
    if (requestedEntry && currentRoute) {
      notifications.clearRequestedEntry();
      if (!isRouteOpen(requestedEntry.route, currentRoute)) {
        openEntry(navigationRef, requestedEntry);
      }
    }
  }, [notifications, navigationRef, requestedEntry, currentRoute]);

  const openBannerEntry = () => {
    notifications.dismissBanner();
    openEntry(navigationRef, bannerEntry);
  };

  return (
    isVisible && (
      <BannerCard
        entry={bannerEntry}
        onPress={openBannerEntry}
        onDismiss={notifications.dismissBanner}
      />
    )
  );
};

export default NotificationBanner;
