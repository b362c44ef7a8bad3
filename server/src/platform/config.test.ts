import { describe, expect, it } from 'vitest';
import { readConfig } from './config.ts';

const environment = {
  DATABASE_URL: 'postgres://localhost/deskglow',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@example.com',
  AUTH_SECRET: 'a'.repeat(32),
  PUBLIC_URL: 'https://example.com/',
  MEDIA_DIRECTORY: 'media',
};

describe('configuration', () => {
  it.each(Object.keys(environment))('names %s when it is missing', name => {
    expect(() => readConfig({ ...environment, [name]: undefined })).toThrow(name);
  });

  it('rejects a short AUTH_SECRET', () => {
    expect(() => readConfig({ ...environment, AUTH_SECRET: 'secret' })).toThrow('AUTH_SECRET');
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(readConfig(environment).PUBLIC_URL).toBe('https://example.com');
  });
});
