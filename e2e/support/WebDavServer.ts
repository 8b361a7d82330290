import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CREDENTIALS = { username: 'sam', password: 'app-password' };

/** `rclone serve webdav` on a free loopback port, over a temporary directory. */
export class WebDavServer {
  private readonly rootDirectory = mkdtempSync(path.join(tmpdir(), 'renday-webdav-'));
  private process: ChildProcess | undefined;
  private port = 0;

  get account() {
    return { address: `https://127.0.0.1:${this.port}/`, ...CREDENTIALS };
  }

  /** The adapter accepts only HTTPS and this server has no certificate, so the scheme is changed here. */
  readonly fetchUrl = (url: string, init: RequestInit) =>
    fetch(`http://127.0.0.1:${this.port}${new URL(url).pathname}`, init);

  async start() {
    const { username, password } = CREDENTIALS;
    const options = ['--addr=127.0.0.1:0', `--user=${username}`, `--pass=${password}`, '--dir-cache-time=0'];
    const child = spawn('rclone', ['serve', 'webdav', this.rootDirectory, '--config=', ...options]);
    this.process = child;
    this.port = await new Promise((resolve, reject) => {
      let log = '';
      child.once('error', reject);
      child.once('exit', () => reject(new Error(`rclone exited: ${log}`)));
      child.stderr.on('data', (chunk) => {
        log += chunk;
        const port = /127\.0\.0\.1:(\d+)\//.exec(log)?.[1];
        if (port) resolve(Number(port));
      });
    });
  }

  /** Kills the server, so that it cannot clean up an upload in progress. */
  async stop() {
    if (this.process?.kill('SIGKILL')) await once(this.process, 'exit');
    this.process = undefined;
  }

  listFilePaths() {
    const directory = path.join(this.rootDirectory, 'Renday');
    return readdirSync(directory).map((name) => path.join(directory, name));
  }

  removeAppDirectory() {
    rmSync(path.join(this.rootDirectory, 'Renday'), { recursive: true });
  }

  async dispose() {
    await this.stop();
    rmSync(this.rootDirectory, { recursive: true });
  }
}
