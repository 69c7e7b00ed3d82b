export interface RecordedRequest {
  method: string;
  /** Without the /api/v1 prefix and the query, such as "/matches/69". */
  path: string;
  query: Record<string, string>;
  authorization: string | null;
  body: unknown;
}

export interface StubResponse {
  /** Default: 200. */
  status?: number;
  body?: unknown;
}

export type Fault = 'offline' | 'error' | 'slow' | 'invalidJson';

export async function readRequest(request: Request): Promise<RecordedRequest> {
  const url = new URL(request.url);
  const text = await request.text();
  return {
    method: request.method,
    path: url.pathname.replace('/api/v1', ''),
    query: Object.fromEntries(url.searchParams),
    authorization: request.headers.get('Authorization'),
    body: text ? JSON.parse(text) : undefined,
  };
}

export function createResponse({ status = 200, body }: StubResponse): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export function simulateFault(fault: Fault, signal: AbortSignal): Promise<Response> {
  switch (fault) {
    case 'offline':
      return Promise.reject(new TypeError('Network request failed'));
    case 'error':
      return Promise.resolve(createResponse({ status: 500, body: { detail: 'Server error' } }));
    case 'invalidJson':
      return Promise.resolve(new Response('<html>Sign in to this network</html>'));
    case 'slow':
      return new Promise((_, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Request was aborted')));
      });
  }
}
