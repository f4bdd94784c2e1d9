import {ICalCalendar} from 'ical-generator';

/** The stable UID and the rising SEQUENCE let a calendar update its entry when the file is added again. */
export const buildCalendarFile = ({id, version, data}) => ({
  name: 'event.ics',
  mimeType: 'text/calendar',
  text: new ICalCalendar({
    prodId: {company: 'Ourfold', product: 'Events'},
    events: [
      {
        id,
        sequence: version,
        start: data.startsAt,
        end: data.endsAt,
        summary: data.title,
        location: data.location || null,
        description: data.description || null,
      },
    ],
  }).toString(),
});
