/** An expected failure. Screens translate `code`; `message` is for developers. */
export class AppError extends Error {
  constructor(code, message, {status, retryAfterSec} = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.retryAfterSec = retryAfterSec;
  }
}

/** An error other than an `AppError` may have no code. */
export const getErrorCode = error => error.code ?? 'unknown';
