export const createEventStore = () => ({});
