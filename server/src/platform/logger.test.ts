import { expect, it } from 'vitest';
import { createLogger } from './logger.ts';

it('logs the type and code of an error, but not its message', () => {
  const lines = [];
  const cause = Object.assign(new Error('Key (email)=(linh@example.com)'), { code: '23505' });

  createLogger('error', { write: line => lines.push(line) }).error(
    { err: new TypeError('Failed query\nparams: linh@example.com', { cause }) },
    'Failed'
  );

  expect(JSON.parse(lines[0]).err).toMatchObject({ type: 'TypeError', cause: { code: '23505' } });
  expect(lines[0]).not.toContain('linh@example.com');
});
