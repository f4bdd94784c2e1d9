/** Groups the ids of `members` by response. The RSVP of someone who has left the organisation is ignored. */
export const groupGuestIds = (rsvps, members) => {
  const responsesByUserId = new Map(
    rsvps.map(rsvp => [rsvp.authorId, rsvp.data.response]),
  );
  const guestIds = {yes: [], maybe: [], no: [], none: []};
  for (const {userId} of members) {
    guestIds[responsesByUserId.get(userId) ?? 'none'].push(userId);
  }
  return guestIds;
};
