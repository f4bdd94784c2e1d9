import {AppError} from '../../domain/appError';

/** For a form that outlived its record. Saving would otherwise queue a write that no screen shows. */
export const assertRecordExists = (records, id) => {
  if (!records.getRecord(id)) {
    throw new AppError('not_found', `record ${id} has been deleted`);
  }
};
