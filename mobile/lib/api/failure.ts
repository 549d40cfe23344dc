/** A request that did not succeed, with a message fit to show. */
export class RequestFailure extends Error {
  constructor(
    message: string,
    /** Absent when our server's answer never came. */
    readonly status?: number,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  /** The server has judged the request, and would judge it the same again. */
  get isRefusal(): boolean {
    return !!this.status && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}
