import type { ApiSchemas } from '@/lib/api/types';

import type { RecordedRequest, StubResponse } from './http';

type Registration = ApiSchemas['DeviceRequest'];

const UNAUTHORIZED: StubResponse = { status: 401, body: { detail: 'Token is not valid' } };

/** The /devices endpoints. A credential ends with the id of its registration. */
export class DeviceRegistry {
  private readonly registrationById = new Map<string, Registration>();
  private nextId = 1;

  listRegistrations(): Registration[] {
    return [...this.registrationById.values()];
  }

  handleRequest({ method, path, body, authorization }: RecordedRequest): StubResponse {
    if (path === '/devices') {
      return this.registerDevice(body as Registration);
    }
    const isRefresh = path === '/devices/refresh';
    const credential = isRefresh ? (body as { refresh: string }).refresh : authorization;
    const id = credential?.split('-').at(-1) ?? '';
    const registration = this.registrationById.get(id);
    if (!registration) {
      return UNAUTHORIZED;
    }
    if (isRefresh) {
      return { body: { access: `access-${id}`, refresh: `refresh-${id}` } };
    }
    if (method === 'DELETE') {
      this.registrationById.delete(id);
      return { status: 204 };
    }
    return { body: Object.assign(registration, body) };
  }

  private registerDevice(registration: Registration): StubResponse {
    for (const [id, { token }] of this.registrationById) {
      if (token === registration.token) {
        this.registrationById.delete(id);
      }
    }
    const id = String(this.nextId++);
    this.registrationById.set(id, registration);
    return { status: 201, body: { access: `access-${id}`, refresh: `refresh-${id}` } };
  }
}
