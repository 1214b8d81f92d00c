import { create } from 'axios';

import type { ApiSchemas } from '@/shared/api/types';

const MAIL_POLL_INTERVAL_MS = 50;
const MAIL_POLL_COUNT = 300;

export interface MailMessage {
  subject: string;
  text: string;
}

/** The `/dev` routes of the Go server's dev entry. They answer only on loopback. */
export interface ServerControls {
  setClock(timeMs: number): Promise<void>;
  /** Newest first. */
  listMail(email: string): Promise<MailMessage[]>;
  /** Runs `requestCode`, and resolves with the code in the message that it causes. */
  receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string>;
  signIn(email: string): Promise<ApiSchemas['SignInResult']>;
}

/** `sleep` is for a caller that has replaced the global timers. */
export function createServerControls(
  baseUrl: string,
  sleep = (delayMs: number) => new Promise<void>((resolve) => setTimeout(resolve, delayMs)),
): ServerControls {
  const http = create({ baseURL: baseUrl, timeout: 15_000, proxy: false });

  async function listMail(email: string): Promise<MailMessage[]> {
    return (await http.get('/dev/mail', { params: { to: email } })).data.messages;
  }

  async function receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
    const previousCount = (await listMail(email)).length;
    await requestCode();
    for (let pollIndex = 0; pollIndex < MAIL_POLL_COUNT; pollIndex += 1) {
      const messages = await listMail(email);
      const code = messages[0]?.text.match(/\b\d{6}\b/)?.[0];
      if (code && messages.length > previousCount) return code;
      await sleep(MAIL_POLL_INTERVAL_MS);
    }
    throw new Error(`No sign-in code arrived for ${email}.`);
  }

  return {
    listMail,
    receiveCode,
    async setClock(timeMs) {
      await http.post('/dev/clock', { now: new Date(timeMs).toISOString() });
    },
    async signIn(email) {
      const code = await receiveCode(email, () => http.post('/auth/code', { email }));
      return (await http.post('/auth/verify', { email, code })).data;
    },
  };
}
