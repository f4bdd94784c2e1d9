import {existsSync, readFileSync, writeFileSync} from 'node:fs';

/** A small key-value map that survives a restart. */
export const openJsonFile = filePath => {
  const values = existsSync(filePath) ? JSON.parse(readFileSync(filePath)) : {};
  return {
    get: key => values[key],
    set: (key, value) => {
      values[key] = value;
      writeFileSync(filePath, JSON.stringify(values));
    },
  };
};
