import { create } from 'zustand';
import type { ApiClient } from '@/api/apiClient';
import type { Schemas } from '@/api/types';
import { getSession, useUserId } from '@/store/session';

// The latest heart state of each setup that the member has tapped. It takes precedence over the
// query cache, so a tap renders no list, and a response that was already in flight cannot undo it.

const HEART_PATH = '/setups/{id}/heart';

type HeartState = Schemas['HeartState'];

export type HeartTarget = HeartState & { id: string };

interface HeartRecord extends HeartState {
  /** In `performance.now()` time. Infinity while a request is in flight. */
  confirmedAt: number;
}

const useHeartStore = create<Record<string, HeartRecord>>(() => ({}));

function getRecordKey(setupId: string, userId = getSession()?.userId): string {
  return `${userId}:${setupId}`;
}

function readRecord(key: string): HeartRecord | undefined {
  return useHeartStore.getState()[key];
}

function writeRecord(
  key: string,
  { isHearted, heartCount }: HeartState,
  confirmedAt: number
): void {
  useHeartStore.setState({ [key]: { isHearted, heartCount, confirmedAt } });
}

export function useHeartState(setup: HeartTarget): HeartState {
  const key = getRecordKey(setup.id, useUserId() ?? undefined);
  return useHeartStore(records => records[key]) ?? setup;
}

/** Call this with every response that has setups, and the `performance.now()` of its request. */
export function syncHeartStates(setups: HeartTarget[], requestedAt: number): void {
  for (const setup of setups) {
    const key = getRecordKey(setup.id);
    const record = readRecord(key);
    if (record && record.confirmedAt <= requestedAt) writeRecord(key, setup, requestedAt);
  }
}

/**
 * Shows the opposite state at once, with at most one request in flight for a setup. A failure
 * restores the last state that the server confirmed.
 */
export async function toggleHeart(api: ApiClient, setup: HeartTarget): Promise<void> {
  const key = getRecordKey(setup.id);
  const record = readRecord(key);
  let state: HeartState = record ?? setup;
  const heartCount = state.heartCount + (state.isHearted ? -1 : 1);
  writeRecord(key, { isHearted: !state.isHearted, heartCount }, Infinity);
  // The call that owns the request in flight also sends this tap.
  if (record?.confirmedAt === Infinity) return;

  const options = { path: { id: setup.id } };
  try {
    // The key changes with the account, which must not inherit the previous member's taps.
    while (key === getRecordKey(setup.id) && readRecord(key)?.isHearted !== state.isHearted) {
      state = await (state.isHearted
        ? api.delete(HEART_PATH, options)
        : api.put(HEART_PATH, options));
    }
  } finally {
    writeRecord(key, state, performance.now());
  }
}
