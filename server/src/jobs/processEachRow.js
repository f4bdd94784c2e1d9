/** Calls `processRow` for each row in turn. A failure is logged with its row, which must hold only ids, and stops no other. */
export const processEachRow = async (logger, rows, processRow) => {
  for (const row of rows) {
    try {
      await processRow(row);
    } catch (error) {
      logger.warn({err: error, ...row}, 'postponed to the next run');
    }
  }
};
