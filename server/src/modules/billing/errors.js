import {ApiError} from '../../errors.js';

export const createInvalidReceiptError = reason =>
  new ApiError(400, 'receipt_invalid', `receipt is invalid: ${reason}`);

export const createStoreUnavailableError = reason =>
  new ApiError(503, 'store_unavailable', reason, {retryAfterSec: 60});
