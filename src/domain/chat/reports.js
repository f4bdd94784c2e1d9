// With these bounds, the excerpts and the note always fit in one record.
const MAX_EXCERPT_COUNT = 20;
const MAX_EXCERPT_LENGTH = 500;

const truncateText = text => {
  const characters = [...text];
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : text;
};

/** Returns the text of the newest `records` by id. */
export const buildExcerpts = records =>
  Object.fromEntries(
    records
      .filter(record => record?.data?.body)
      .slice(-MAX_EXCERPT_COUNT)
      .map(record => [record.id, truncateText(record.data.body)]),
  );

/** The admins who would review a report about `reportedUserId`. */
export const listReviewers = (members, reportedUserId) =>
  members.filter(
    member => member.role === 'admin' && member.userId !== reportedUserId,
  );

/** Returns the `reasonNote` and `outcomeNote` among a report's `notes`. Each counts only from its proper author. */
export const selectReportNotes = (report, notes) => {
  const findNote = (kind, authorId) =>
    notes.find(note => note.data.kind === kind && note.authorId === authorId);
  return {
    reasonNote: findNote('reason', report.reporterId),
    outcomeNote: findNote('outcome', report.reviewerId),
  };
};
