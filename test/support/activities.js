/** Saves a template's default round, with `draftFields` applied. Resolves to the committed question set. */
export const commitRound = async (
  phone,
  {eventId, template, ...draftFields},
) => {
  const {activities, records} = phone.org;
  const draft = await activities.buildNewDraft({
    eventId,
    template,
    title: `Round of ${template}`,
  });
  return records.waitUntilSynced(
    await activities.saveDraft({...draft, ...draftFields}),
  );
};
