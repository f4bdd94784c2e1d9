import {MEDIA_PAGER_OPTIONS} from '../media/screens';
import EventDetailScreen from './EventDetailScreen';
import EventFormScreen from './EventFormScreen';
import GalleryScreen from './GalleryScreen';
import GalleryViewerScreen from './GalleryViewerScreen';
import GuestListScreen from './GuestListScreen';

const getEventId = ({params}) => params?.eventId;

export const EVENTS_SCREENS = {
  EventDetail: {component: EventDetailScreen, getId: getEventId},
  EventForm: {component: EventFormScreen, getId: getEventId},
  GuestList: {component: GuestListScreen},
  Gallery: {component: GalleryScreen, getId: getEventId},
  GalleryViewer: {
    component: GalleryViewerScreen,
    options: MEDIA_PAGER_OPTIONS,
  },
};
