import {haveDetailsChanged} from '../../../domain/events/details';
import {isEventActive} from '../../../domain/events/schedule';

const EVENTS_TAB_ROUTE = {name: 'Home', params: {screen: 'Events'}};

const isActiveRecord = (record, org) =>
  Boolean(record?.data) &&
  isEventActive(record.data, org.client.getServerTimeMs());

const defineRule = ({isMatch, ...appearance}) => ({
  ...appearance,
  area: 'events',
  recordType: 'event',
  matchChange: ({record, previous}, org) =>
    isMatch({record, previous}, org) && {
      route: record.isDeleted
        ? EVENTS_TAB_ROUTE
        : {name: 'EventDetail', params: {eventId: record.id}},
      values: {title: (record.data ?? previous.data).title},
    },
});

export const EVENTS_NOTIFICATION_RULES = [
  defineRule({
    kind: 'eventCreated',
    icon: 'calendar-star-outline',
    tone: 'purple',
    isMatch: ({record, previous}, org) =>
      !previous?.data && isActiveRecord(record, org),
  }),
  defineRule({
    kind: 'eventChanged',
    icon: 'calendar-edit-outline',
    tone: 'yellow',
    isMatch: ({record, previous}, org) =>
      Boolean(previous?.data) &&
      isActiveRecord(record, org) &&
      (previous.data.isCancelled ||
        haveDetailsChanged(previous.data, record.data)),
  }),
  defineRule({
    kind: 'eventCancelled',
    icon: 'calendar-remove-outline',
    tone: 'red',
    isMatch: ({record, previous}, org) =>
      isActiveRecord(previous, org) &&
      (record.isDeleted || record.data?.isCancelled),
  }),
];
