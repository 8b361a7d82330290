import { SyncError, type SyncFailureReason } from '../domain/sync/syncError';
import { getErrorMessage } from '../lib/errors';
import type { RemoteAccount, RemoteDirectory, RemoteFile, RemoteStorage } from '../ports/RemoteStorage';

type Fetch = (url: string, init: RequestInit) => Promise<Response>;
type Method = 'PROPFIND' | 'MKCOL' | 'GET' | 'PUT' | 'DELETE';

interface WebDavResponse {
  method: Method;
  status: number;
  content: Uint8Array;
}

const DIRECTORY_PATH = 'Renday/';
const REQUEST_TIMEOUT_MS = 20_000;
/** A file holds up to about a megabyte, and the connection may be slow. */
const TRANSFER_TIMEOUT_MS = 120_000;

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><getcontentlength/></prop></propfind>';
const METHOD_HEADERS: Partial<Record<Method, Record<string, string>>> = {
  PROPFIND: { Depth: '1', 'Content-Type': 'application/xml; charset=utf-8' },
  PUT: { 'Content-Type': 'application/octet-stream' },
};

// Namespace prefixes differ between servers. The app's file names have only characters that XML and URLs leave
// unescaped, and the connection test fails on a server whose listing these patterns cannot read.
const RESPONSE_END_PATTERN = /<\/(?:[\w.-]+:)?response\s*>/;
const LISTING_END_PATTERN = /<\/(?:[\w.-]+:)?multistatus\s*>/;
const FILE_NAME_PATTERN = /\/([\w.-]+)\s*<\/(?:[\w.-]+:)?href\s*>/;
const BYTE_COUNT_PATTERN = /<(?:[\w.-]+:)?getcontentlength[^>]*>\s*(\d+)/;

function getStatusReason(status: number): SyncFailureReason {
  if (status === 401) return 'wrongPassword';
  if (status === 403) return 'forbidden';
  if (status === 413 || status === 507) return 'storageFull';
  const isTemporary = [408, 423, 429].includes(status) || (status >= 500 && status !== 501);
  return isTemporary ? 'serverError' : 'badAddress';
}

function assertStatus({ method, status }: WebDavResponse, expectedStatuses: readonly number[]): void {
  if (!expectedStatuses.includes(status)) {
    throw new SyncError(getStatusReason(status), `${method} returned status ${status}`);
  }
}

function parseListing(xml: string): RemoteFile[] {
  if (!LISTING_END_PATTERN.test(xml)) throw new SyncError('serverError', 'PROPFIND body is truncated');
  return xml.split(RESPONSE_END_PATTERN).flatMap((response) => {
    const name = FILE_NAME_PATTERN.exec(response)?.[1];
    const byteCount = BYTE_COUNT_PATTERN.exec(response)?.[1];
    return name && byteCount ? { name, byteCount: Number(byteCount) } : [];
  });
}

function encodeBasicAuthorization({ username, password }: RemoteAccount): string {
  return `Basic ${btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)))}`;
}

class WebDavDirectory implements RemoteDirectory {
  constructor(
    private readonly fetchUrl: Fetch,
    private readonly account: RemoteAccount,
    private readonly signal: AbortSignal | undefined,
  ) {}

  async listFiles(): Promise<RemoteFile[]> {
    const response = await this.sendRequestInDirectory('PROPFIND', '', PROPFIND_BODY);
    // A reverse proxy answers 404 while the server is down. Read as empty, that would upload every record again.
    assertStatus(response, [207]);
    return parseListing(new TextDecoder().decode(response.content));
  }

  async readFile(name: string): Promise<Uint8Array | undefined> {
    const response = await this.sendRequest('GET', name);
    assertStatus(response, [200, 404]);
    return response.status === 404 ? undefined : response.content;
  }

  async createFile(name: string, content: Uint8Array): Promise<void> {
    assertStatus(await this.sendRequestInDirectory('PUT', name, content), [200, 201, 204]);
  }

  async deleteFile(name: string): Promise<void> {
    assertStatus(await this.sendRequest('DELETE', name), [200, 202, 204, 404]);
  }

  /** Like `sendRequest`, but creates a missing directory and then repeats the request. */
  private async sendRequestInDirectory(
    method: Method,
    name: string,
    body: string | Uint8Array,
  ): Promise<WebDavResponse> {
    const response = await this.sendRequest(method, name, body);
    // For a missing directory Apache answers PUT with 409 and rclone with 404.
    if (response.status !== 404 && response.status !== 409) return response;
    // For an existing directory, MKCOL gets 405 or 201.
    assertStatus(await this.sendRequest('MKCOL', ''), [201, 405]);
    return this.sendRequest(method, name, body);
  }

  private async sendRequest(
    method: Method,
    name: string,
    body?: string | Uint8Array,
  ): Promise<WebDavResponse> {
    const { address } = this.account;
    if (!address.startsWith('https://'))
      throw new SyncError('badAddress', 'address must start with https://');
    if (this.signal?.aborted) throw new SyncError('unreachable', `${method} was aborted`);

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const isTransfer = method === 'GET' || method === 'PUT';
    const timer = setTimeout(abortRequest, isTransfer ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    this.signal?.addEventListener('abort', abortRequest);
    try {
      const response = await this.fetchUrl(address + DIRECTORY_PATH + name, {
        method,
        body: body as BodyInit | undefined,
        headers: {
          Authorization: encodeBasicAuthorization(this.account),
          'Cache-Control': 'no-cache',
          ...METHOD_HEADERS[method],
        },
        credentials: 'omit',
        // A followed redirect could carry the password to another host, or over plain HTTP.
        redirect: 'manual',
        signal: controller.signal,
      });
      return { method, status: response.status, content: new Uint8Array(await response.arrayBuffer()) };
    } catch (error) {
      throw new SyncError('unreachable', `${method} failed: ${getErrorMessage(error)}`);
    } finally {
      clearTimeout(timer);
      this.signal?.removeEventListener('abort', abortRequest);
    }
  }
}

export class WebDavStorage implements RemoteStorage {
  constructor(private readonly fetchUrl: Fetch = (url, init) => fetch(url, init)) {}

  openDirectory(account: RemoteAccount, signal?: AbortSignal): RemoteDirectory {
    return new WebDavDirectory(this.fetchUrl, account, signal);
  }
}
