export const createReportStore = () => ({});
