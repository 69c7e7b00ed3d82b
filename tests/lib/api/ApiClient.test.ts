import { ApiClient } from '@/lib/api/ApiClient';
import { liveResource } from '@/lib/sync/resources';

const TIMEOUT_MS = 10_000;

/** As on Android, where the body of an interrupted or aborted response never settles. */
function sendRequestWithStalledBody() {
  jest.useFakeTimers();
  const response = { ok: true, headers: new Headers(), text: () => new Promise(() => {}) };
  const fetch = jest.fn().mockResolvedValue(response);
  const onError = jest.fn();
  new ApiClient('https://api.pennant.test', fetch).send(liveResource.sendRequest).catch(onError);
  return { fetch, onError };
}

it('rejects after 10 s when the body never arrives', async () => {
  const { onError } = sendRequestWithStalledBody();

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(onError).toHaveBeenCalledTimes(1);
});

it('aborts the request after 10 s', async () => {
  const { fetch } = sendRequestWithStalledBody();

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  const [request] = fetch.mock.lastCall;
  expect(request.signal.aborted).toBe(true);
});
