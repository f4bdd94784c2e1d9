import {AppError} from '../../domain/appError';
import {buildCalendarFile} from '../../domain/events/calendarFile';
import {haveDetailsChanged} from '../../domain/events/details';
import {createGalleryStore} from './galleryStore';
import {buildRecentEventsQuery} from './queries';

/** The input of `saveRecord` for an event. The server's quota needs its end and its cancellation in cleartext. */
export const buildEventWrite = data => ({
  type: 'event',
  data,
  effectiveAt: new Date(data.endsAt).toISOString(),
  attributes: {isCancelled: Boolean(data.isCancelled)},
});

export const createEventStore = org => {
  const {client, records} = org;

  const getEvent = eventId => {
    const event = records.getRecord(eventId);
    if (!event?.data) {
      throw new AppError('record_deleted', `eventId ${eventId} was deleted`);
    }
    return event;
  };

  const patchEvent = async (eventId, changes, expectedVersion) =>
    records.saveRecord({
      ...buildEventWrite({...getEvent(eventId).data, ...changes}),
      id: eventId,
      expectedVersion,
    });

  const setRsvp = (eventId, response) =>
    records.saveRecord({type: 'rsvp', parentId: eventId, data: {response}});

  return {
    gallery: createGalleryStore(org),
    setRsvp,

    /** Resolves to the event's id. Its author is going. */
    createEvent: async details => {
      const eventId = await records.saveRecord(buildEventWrite(details));
      await setRsvp(eventId, 'yes');
      return eventId;
    },

    /** Keeps a reorder or cancellation made since the form opened `baseEvent`, and conflicts with another edit. */
    updateDetails: async (baseEvent, details) => {
      const {id, data, version} = baseEvent;
      const isStale = haveDetailsChanged(data, getEvent(id).data);
      return patchEvent(id, details, isStale ? version : undefined);
    },

    setCancelled: (eventId, isCancelled) => patchEvent(eventId, {isCancelled}),

    setActivityOrder: (eventId, activityIds) =>
      patchEvent(eventId, {activityIds}),

    shareCalendarFile: event =>
      client.fileExport.shareTextFile(buildCalendarFile(event)),

    // The notification rules tell a new event from a changed one by whether it was cached.
    synchronize: () =>
      records.loadAllPages(buildRecentEventsQuery(client.getServerTimeMs())),
  };
};
