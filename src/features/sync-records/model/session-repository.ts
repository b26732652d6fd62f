import { z } from 'zod';

import { parseJson } from '@/shared/lib/text';
import type { Device, KeyValueStorage } from '@/shared/ports';

const ACCEPTED_ACCOUNT_KEY = 'sync:acceptedAccountId';
const DECLINED_ACCOUNT_KEY = 'sync:declinedAccountId';
const SESSION_KEY = 'sync:session';

/** The progress of replication with one server-side store. */
const sessionSchema = z.object({
  formatVersion: z.literal(1),
  sessionId: z.string(),
  accountId: z.string(),
  appVersion: z.string(),
  changeCursor: z.string().nullable(),
});

export type SyncSession = z.infer<typeof sessionSchema>;
export type SessionRepository = ReturnType<typeof createSessionRepository>;

export function createSessionRepository(
  storage: KeyValueStorage,
  device: Device
) {
  async function acceptAccount(accountId: string): Promise<void> {
    await storage.removeItem(DECLINED_ACCOUNT_KEY);
    await storage.setItem(ACCEPTED_ACCOUNT_KEY, accountId);
  }

  /** The first account that the phone sees is accepted without asking. */
  async function resolveConsent(
    accountId: string
  ): Promise<'accepted' | 'declined' | 'undetermined'> {
    const acceptedId = await storage.getItem(ACCEPTED_ACCOUNT_KEY);
    if (acceptedId === null) await acceptAccount(accountId);
    if (acceptedId === null || acceptedId === accountId) return 'accepted';
    const declinedId = await storage.getItem(DECLINED_ACCOUNT_KEY);
    return declinedId === accountId ? 'declined' : 'undetermined';
  }

  /** A new session pulls every server record and queues every local one. */
  function createSession(accountId: string): SyncSession {
    return {
      formatVersion: 1,
      sessionId: device.createUuid(),
      accountId,
      appVersion: device.appVersion,
      changeCursor: null,
    };
  }

  async function loadSession(accountId: string): Promise<SyncSession> {
    const text = await storage.getItem(SESSION_KEY);
    const session = sessionSchema.safeParse(parseJson(text ?? '')).data;
    if (session?.accountId !== accountId) return createSession(accountId);
    const { appVersion } = device;
    // An updated app may read records that the previous version skipped.
    return session.appVersion === appVersion
      ? session
      : { ...session, appVersion, changeCursor: null };
  }

  return {
    acceptAccount,
    declineAccount: (accountId: string) =>
      storage.setItem(DECLINED_ACCOUNT_KEY, accountId),
    resolveConsent,
    createSession,
    loadSession,
    saveSession: (session: SyncSession) =>
      storage.setItem(SESSION_KEY, JSON.stringify(session)),
  };
}
