/** The server answered with a status other than 2xx. */
export class HttpError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`request failed with HTTP status ${status}`);
    this.name = 'HttpError';
    this.status = status;
  }
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  return error instanceof HttpError && error.status === status;
}
