import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember, createStaff } from '../dev/factories/users.ts';
import { operations } from './openapi.ts';
import { createTestApp } from './test-app.ts';

const { dependencies, clock, guest, actAs } = await createTestApp();

// The expectations follow from the method and path alone, not from what a route declares.
const isStaffRoute = ({ path }) => path.startsWith('/staff/');
const isWrite = ({ method, path }) => method !== 'GET' && !path.startsWith('/auth/');
const isOwnData = ({ path }) => /^\/(me|notifications)(\/|$)/.test(path);
const requiresSignIn = operation =>
  isStaffRoute(operation) || isWrite(operation) || isOwnData(operation);

const WRITES_OPEN_TO_ANY_ACCOUNT = [
  'POST /me/registration',
  'PUT /me/locale',
  'PUT /me/notification-settings',
  'PUT /notifications/read-marker',
  'DELETE /me',
];

const getName = ({ method, path }) => `${method} ${path}`;
const requiresMember = operation =>
  isWrite(operation) && !WRITES_OPEN_TO_ANY_ACCOUNT.includes(getName(operation));

/** Sends every operation with a random id and no body, and maps its name to `getOutcome`. */
async function sendAll(selectedOperations, createClient, getOutcome) {
  const outcomes = {};
  for (const operation of selectedOperations) {
    const client = await createClient();
    const url = operation.path.replace(/\{\w+\}/g, randomUUID());
    outcomes[getName(operation)] = getOutcome(await client.request(operation.method, url));
  }
  return outcomes;
}

const mapNames = (selectedOperations, getExpected) =>
  Object.fromEntries(
    selectedOperations.map(operation => [getName(operation), getExpected(operation)])
  );

const getAccess = ({ status }) =>
  status === 401 || status === 403 || status >= 500 ? status : 'allowed';

describe('route authorization', () => {
  it('admits a guest only to public reads and sign-in', async () => {
    expect(await sendAll(operations, () => guest, getAccess)).toEqual(
      mapNames(operations, operation => (requiresSignIn(operation) ? 401 : 'allowed'))
    );
  });

  it('admits a member to everything except staff routes', async () => {
    const createClient = async () => actAs(await createMember(dependencies));

    expect(await sendAll(operations, createClient, getAccess)).toEqual(
      mapNames(operations, operation => (isStaffRoute(operation) ? 403 : 'allowed'))
    );
  });

  it('admits staff to every route', async () => {
    const createClient = async () => actAs(await createStaff(dependencies));
    // Refusing a staff account a prize is a product rule, applied after authorization.
    const getStaffAccess = response =>
      response.body.code === 'staff_not_eligible' ? 'allowed' : getAccess(response);

    expect(await sendAll(operations, createClient, getStaffAccess)).toEqual(
      mapNames(operations, () => 'allowed')
    );
  });

  it.each([
    ['a suspended', { suspendedAt: clock.now() }],
    ['a suspended staff', { suspendedAt: clock.now(), role: 'staff' }],
  ])('refuses the writes of %s account', async (_name, options) => {
    const writes = operations.filter(requiresMember);
    const createClient = async () => actAs(await createMember(dependencies, options));

    expect(await sendAll(writes, createClient, getAccess)).toEqual(mapNames(writes, () => 403));
  });
});
