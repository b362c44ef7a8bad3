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

  it('takes the contact address from MAIL_FROM by default', () => {
    expect(
      readConfig({ ...environment, MAIL_FROM: 'Deskglow <hello@example.com>' }).contactEmail
    ).toBe('hello@example.com');
  });

  it('rejects two media stores', () => {
    expect(() =>
      readConfig({ ...environment, S3_BUCKET_URL: 'https://s3.example.com/photos' })
    ).toThrow('exactly one');
  });

  it.each([
    ['S3_ACCESS_KEY_ID', { MEDIA_DIRECTORY: '', S3_BUCKET_URL: 'https://s3.example.com/photos' }],
    ['FACEBOOK_PAGE_TOKEN', { FACEBOOK_PAGE_ID: '1' }],
  ])('names %s when its group is incomplete', (name, variables) => {
    expect(() => readConfig({ ...environment, ...variables })).toThrow(name);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(readConfig(environment).PUBLIC_URL).toBe('https://example.com');
  });
});
