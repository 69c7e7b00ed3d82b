import createClient, { type Client } from 'openapi-fetch';
import type { Schema } from 'yup';

import type { paths } from './generated';

const REQUEST_TIMEOUT_MS = 10_000;

export type FetchFunction = (request: Request) => Promise<Response>;

export type SendRequest<Body> = (
  client: Client<paths>,
  signal: AbortSignal,
) => Promise<{ data?: Body; response: Response }>;

export class ApiStatusError extends Error {
  constructor(
    readonly status: number,
    url: string,
  ) {
    super(`Request to ${url} failed with status ${status}`);
  }
}

/** On Android, expo/fetch never settles the body of an interrupted or aborted response. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => {
      reject(new Error(`Request timed out after ${REQUEST_TIMEOUT_MS} ms`));
    });
  });
}

export class ApiClient {
  private readonly origin: string;
  private readonly client: Client<paths>;

  constructor(apiUrl: string, fetch: FetchFunction) {
    this.origin = apiUrl.replace(/\/+$/, '');
    this.client = createClient<paths>({ baseUrl: this.origin, fetch });
  }

  get liveSocketUrl(): string {
    return `${this.origin.replace(/^http/, 'ws')}/api/v1/live`;
  }

  /** Resolves an image path from a response against the API address. */
  resolveUrl(path: string): string {
    return path.startsWith('/') ? this.origin + path : path;
  }

  /** Rejects on a timeout, a network failure or an error status. The body is not validated. */
  async send<Body>(sendRequest: SendRequest<Body>): Promise<Body | undefined> {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const { data, response } = await Promise.race([
        sendRequest(this.client, controller.signal),
        rejectOnAbort(controller.signal),
      ]);
      if (!response.ok) throw new ApiStatusError(response.status, response.url);
      return data;
    } finally {
      clearTimeout(timeoutId);
    }
  }

  /** Like `send`, and also rejects when the body does not match `schema`. */
  async sendAndValidate<Body>(schema: Schema<Body>, sendRequest: SendRequest<Body>): Promise<Body> {
    return schema.validateSync(await this.send(sendRequest), { strict: true });
  }
}
