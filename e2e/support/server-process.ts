import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { userInfo } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';
import { Client } from 'pg';

import { findFreePort, LOOPBACK_HOST } from './loopback';
import { SERVER_BINARY } from './paths';

const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/salkim_dev';

export interface ServerProcess {
  url: string;
  /** Returns the output since the previous call. */
  takeOutput(): string;
  /** Ends the process and drops its database. */
  stop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = `/${databaseName}`;
  // The Go driver defaults to the system user; the Node driver needs `USER` to be set for that.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

function isReady(url: string): Promise<boolean> {
  return axios.get(`${url}/readyz`, { proxy: false }).then(
    () => true,
    () => false,
  );
}

/** Starts the server's dev entry on a free port, with a new database and its in-process fakes. */
export async function startServerProcess(settings: Record<string, string>): Promise<ServerProcess> {
  const databaseName = `salkim_e2e_${randomBytes(6).toString('hex')}`;
  const port = await findFreePort();
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn(SERVER_BINARY, {
    env: {
      ...process.env,
      // A shared Redis would let one worker's server take another's mail jobs.
      REDIS_URL: undefined,
      ...settings,
      HOST: LOOPBACK_HOST,
      PORT: String(port),
      DATABASE_URL: getDatabaseUrl(databaseName),
    },
  });
  const closed = once(child, 'close');
  const outputChunks: string[] = [];
  const takeOutput = () => outputChunks.splice(0).join('');
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => outputChunks.push(chunk));
  }

  while (!(await isReady(url))) {
    if (child.exitCode !== null) {
      await closed;
      throw new Error(`The server exited with code ${child.exitCode}:\n${takeOutput()}`);
    }
    await sleep(100);
  }

  return {
    url,
    takeOutput,
    async stop() {
      child.kill('SIGKILL');
      await closed;
      await dropDatabase(databaseName);
    },
  };
}
