const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pennant_dev';
const DEFAULT_REDIS_URL = 'redis://localhost:6379/0';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** The settings that every development and test command of the server needs. */
export function createServerEnvironment(): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    REDIS_URL: process.env.REDIS_URL ?? DEFAULT_REDIS_URL,
    SECRET_KEY: 'development-only-secret-key-that-protects-nothing-of-value',
    DEBUG: 'true',
    PYTHONUNBUFFERED: '1',
  };
}
