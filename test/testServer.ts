import { setTimeout } from 'node:timers/promises';
import { create } from 'axios';
import { toast } from 'sonner-native';
import { startTestServerProcess } from './testServerProcess';

/** The timer that `toast.dismiss` starts, and that the library offers no way to cancel. */
const TOAST_EXIT_DURATION_MS = 300;

/** Call once per test file. Each test starts with empty tables and the real time. */
export function setUpTestServer() {
  const http = create();
  const postJson = async (path, body = {}) => (await http.post(path, body)).data;
  let serverProcess;

  beforeAll(async () => {
    serverProcess = await startTestServerProcess();
    http.defaults.baseURL = serverProcess.url;
  });
  beforeEach(async () => {
    await http.delete('/test/faults');
    await postJson('/test/reset');
  });
  afterAll(async () => {
    await serverProcess?.stop();
    // A toast's timer outlives the app, and a request that was still in flight can start one.
    toast.dismiss();
    await setTimeout(TOAST_EXIT_DURATION_MS);
  });

  return {
    getUrl: () => serverProcess.url,
    /** Calls a function from `server/dev/factories`, such as `createMember`. */
    runFactory: (name, options) => postJson(`/test/factories/${name}`, options),
    setTime: time => postJson('/test/clock', { time: new Date(time) }),
    runJobs: () => postJson('/test/jobs'),
    getSignInCode: async email =>
      (await http.get('/test/sign-in-code', { params: { email } })).data.code,
    /** `kind` is `drop-request`, `drop-response` or `server-error`. */
    failRequests: (route, kind, count = 1) => postJson('/test/faults', { route, kind, count }),
    countRequests: async route =>
      (await http.get('/test/requests')).data.filter(logged => logged === route).length,
    /** Calls the API directly, as `user` or as a guest. */
    request: async (user, method, url, data) =>
      (
        await http.request({
          method,
          url,
          data,
          headers: user && { Authorization: `Bearer ${user.accessToken}` },
        })
      ).data,
  };
}
