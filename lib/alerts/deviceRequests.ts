import { object } from 'yup';

import { type ApiClient, ApiStatusError } from '@/lib/api/ApiClient';
import { textField } from '@/lib/api/schemas/fields';

import { type Credentials, credentialsSchema, type Registration } from './registration';

const BAD_REQUEST = 400;
const UNAUTHORIZED = 401;

const refreshResponseSchema = object({ access: textField });

export function registerDevice(api: ApiClient, body: Registration): Promise<Credentials> {
  return api.sendAndValidate(credentialsSchema, (client, signal) =>
    client.POST('/api/v1/devices', { body, signal }),
  );
}

/** Resolves to the credentials to keep. */
export async function updateDevice(
  api: ApiClient,
  credentials: Credentials,
  body: Registration,
): Promise<Credentials> {
  try {
    return await sendAuthorizedRequest(api, credentials, (headers) =>
      api.send((client, signal) => client.PATCH('/api/v1/devices/me', { body, headers, signal })),
    );
  } catch (error) {
    // 401: the server has dropped the registration. 400: an earlier install still holds the token.
    if (!hasStatus(error, UNAUTHORIZED) && !hasStatus(error, BAD_REQUEST)) throw error;
    return registerDevice(api, body);
  }
}

export async function deleteDevice(
  api: ApiClient,
  credentials: Credentials | null,
  registration: Registration,
): Promise<void> {
  const sendDelete = (headers: HeadersInit) =>
    api.send((client, signal) => client.DELETE('/api/v1/devices/me', { headers, signal }));

  if (credentials) {
    try {
      await sendAuthorizedRequest(api, credentials, sendDelete);
      return;
    } catch (error) {
      if (!hasStatus(error, UNAUTHORIZED)) throw error;
    }
  }
  // The registration can outlive its credentials. Registering the token again yields new ones.
  await sendAuthorizedRequest(api, await registerDevice(api, registration), sendDelete);
}

/** Refreshes an expired access token once, and resolves to the credentials that worked. */
async function sendAuthorizedRequest(
  api: ApiClient,
  { access, refresh }: Credentials,
  sendRequest: (headers: HeadersInit) => Promise<unknown>,
): Promise<Credentials> {
  try {
    await sendRequest({ Authorization: `Bearer ${access}` });
    return { access, refresh };
  } catch (error) {
    if (!hasStatus(error, UNAUTHORIZED)) throw error;
  }
  const refreshed = await api.sendAndValidate(refreshResponseSchema, (client, signal) =>
    client.POST('/api/v1/devices/refresh', { body: { refresh }, signal }),
  );
  await sendRequest({ Authorization: `Bearer ${refreshed.access}` });
  return { access: refreshed.access, refresh };
}

function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiStatusError && error.status === status;
}
