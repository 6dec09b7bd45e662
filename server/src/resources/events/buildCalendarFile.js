import createCalendar from 'ical-generator';

const describeEvent = ({description, registrationLinks}) =>
  [description, ...registrationLinks.map(({label, url}) => `${label}: ${url}`)]
    .filter(Boolean)
    .join('\n\n');

/**
 * Returns `event` as iCalendar text. A calendar app replaces an entry that has the
 * same UID and a lower SEQUENCE.
 */
export const buildCalendarFile = (event, publicUrl) => {
  const calendar = createCalendar({
    prodId: {company: 'Tilia', product: 'Events'},
    method: 'PUBLISH',
  });
  calendar.createEvent({
    id: event.id,
    sequence: event.revision,
    stamp: event.updatedAt,
    lastModified: event.updatedAt,
    start: event.startsAt,
    end: event.endsAt,
    summary: event.title,
    location: event.location,
    description: describeEvent(event),
    url: `${publicUrl}/invitations/${event.id}?lang=${event.lang}`,
  });
  return calendar.toString();
};
