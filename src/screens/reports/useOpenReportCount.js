export const useOpenReportCount = () => 0;
