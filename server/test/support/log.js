/** Returns `{entries, options}`. A server set up with `options` appends its parsed log lines to `entries`. */
export const captureLog = () => {
  const entries = [];
  const logDestination = {write: line => entries.push(JSON.parse(line))};
  return {entries, options: {logDestination, environment: {LOG_LEVEL: 'info'}}};
};
