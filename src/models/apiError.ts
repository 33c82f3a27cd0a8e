const MESSAGES = {
  noServer: 'No server is set in this build',
  unreachable: 'The server could not be reached',
  timeout: 'The server took too long to answer',
  refused: 'The server refused the request',
  notData: 'The network sent something else, such as a sign-in page',
} as const;

export type ApiFailure = keyof typeof MESSAGES;

/** What every DataApi call rejects with. Its message is fit to show. */
export class ApiError extends Error {
  readonly failure: ApiFailure;
  readonly status: number | null;

  constructor(failure: ApiFailure, status: number | null = null) {
    super(MESSAGES[failure]);
    this.failure = failure;
    this.status = status;
  }
}
