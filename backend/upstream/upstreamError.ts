/** What every upstream call rejects with. Its message names the address and the cause. */
export class UpstreamError extends Error {
  /** The HTTP status, where that was the cause. */
  readonly status: number | null;
  /** Whether asking again could help. */
  readonly transient: boolean;
  /** How long the host asked to be left alone. */
  readonly retryAfterMs: number;

  constructor(
    url: string,
    cause: string,
    details: { status?: number; transient?: boolean; retryAfterMs?: number } = {},
  ) {
    // The query is left out, since it may hold a signature.
    super(`${url.split('?')[0]} ${cause}`);
    this.status = details.status ?? null;
    this.transient = details.transient ?? false;
    this.retryAfterMs = details.retryAfterMs ?? 0;
  }
}
