import { randomBytes } from 'node:crypto';

import { create, getAdapter, type AxiosAdapter, type AxiosInstance } from 'axios';

import type { ApiSchemas, ProfileUpdate, Session, User } from '@/shared/api/types';

import { buildSession, type SessionFields, type TestUser } from '../../dev/api';
import { DEFAULT_TIME_ZONE } from '../../dev/fakes/device-state';
import type { ServerControls } from '../../dev/server-controls';

export type BackendControls = Pick<ServerControls, 'receiveCode' | 'setClock'>;

/** Sets up and inspects data through the HTTP API. */
export class Backend<Controls extends BackendControls = BackendControls> {
  constructor(
    readonly url: string,
    readonly controls: Controls,
    readonly adapter: AxiosAdapter = getAdapter('http'),
  ) {}

  /** A client that resolves on every status. */
  createClient(user?: { token: string }): AxiosInstance {
    return create({
      baseURL: this.url,
      adapter: this.adapter,
      proxy: false,
      validateStatus: () => true,
      headers: user ? { Authorization: `Bearer ${user.token}` } : {},
    });
  }

  /** Sends `route`, such as `GET /friends`, as `user`. It throws on a refusal. */
  async send<Body>(user: { token: string } | undefined, route: string, body?: unknown) {
    const [method, url] = route.split(' ');
    const { status, data } = await this.createClient(user).request({ method, url, data: body });
    if (status >= 400) throw new Error(`${route} gave ${status}: ${JSON.stringify(data)}`);
    return data as Body;
  }

  requestCode(email: string): Promise<string> {
    return this.controls.receiveCode(email, () =>
      this.send(undefined, 'POST /auth/code', { email }),
    );
  }

  /** Signs in, which creates an account without a profile for an unknown address. */
  async createAccount(email = `${createUsername()}@example.com`) {
    const body = { email, code: await this.requestCode(email) };
    return this.send<ApiSchemas['SignInResult']>(undefined, 'POST /auth/verify', body);
  }

  /** Signs in an account that has a profile: a test login, or a user's second device. */
  async signIn(email: string): Promise<TestUser> {
    const account = await this.createAccount(email);
    return { ...(await this.send<User>(account, 'GET /me')), token: account.token };
  }

  /** The default username is unique, because the tests of a worker share one database. */
  async createUser({ username = createUsername(), ...fields }: ProfileUpdate = {}) {
    const account = await this.createAccount(`${username}@example.com`);
    const profile = { username, displayName: 'Deniz', timeZone: DEFAULT_TIME_ZONE, ...fields };
    return { ...(await this.send<User>(account, 'PUT /me', profile)), token: account.token };
  }

  async uploadSessions(user: TestUser, sessions: SessionFields[]) {
    const uploads = sessions.map((fields) => buildSession({ timeZone: user.timeZone, ...fields }));
    for (const upload of uploads) await this.send(user, 'POST /sessions', upload);
    return uploads;
  }

  async listSessions(user: TestUser, from: string, to = from) {
    const route = `GET /sessions?from=${from}&to=${to}`;
    return (await this.send<{ sessions: Session[] }>(user, route)).sessions;
  }

  /** Resolves with the friendship's id. */
  async sendFriendRequest(requester: TestUser, { username }: TestUser) {
    return (await this.send<{ id: string }>(requester, 'POST /friends/requests', { username })).id;
  }

  /** Resolves with the friendship's id. The addressee and the requester each get a notice. */
  async makeFriends(requester: TestUser, addressee: TestUser) {
    const friendshipId = await this.sendFriendRequest(requester, addressee);
    await this.send(addressee, `POST /friends/${friendshipId}/accept`);
    return friendshipId;
  }
}

export function createUsername(): string {
  return `user_${randomBytes(4).toString('hex')}`;
}
