import { WebDavStorage } from './WebDavStorage';

const ACCOUNT = { address: 'https://cloud.example.com/dav/', username: 'sam', password: 'pässword' };

const APACHE_LISTING = `<?xml version="1.0" encoding="utf-8"?><D:multistatus xmlns:D="DAV:">
<D:response xmlns:g0="DAV:"><D:href>/dav/Renday/</D:href>
<D:propstat><D:prop><g0:getcontentlength/></D:prop></D:propstat></D:response>
<D:response xmlns:lp1="DAV:"><D:href>/dav/Renday/a-1.renday</D:href>
<D:propstat><D:prop><lp1:getcontentlength>42</lp1:getcontentlength></D:prop></D:propstat></D:response>
</D:multistatus>`;

const UNPREFIXED_LISTING = `<multistatus xmlns="DAV:"><response>
<href>https://cloud.example.com/My%20Files/Renday/a-1.renday</href>
<propstat><prop><getcontentlength b:dt="int">42</getcontentlength></prop></propstat></response></multistatus>`;

/** The directory has no size, and `href` has percent-encoding and an entity. */
const NEXTCLOUD_LISTING = `<?xml version="1.0"?>
<d:multistatus xmlns:d="DAV:" xmlns:s="http://sabredav.org/ns" xmlns:oc="http://owncloud.org/ns">
 <d:response>
  <d:href>/remote.php/dav/files/sam%40example.com/R&amp;D/Renday/</d:href>
  <d:propstat><d:prop><d:getcontentlength/></d:prop><d:status>HTTP/1.1 404 Not Found</d:status></d:propstat>
 </d:response>
 <d:response>
  <d:href>/remote.php/dav/files/sam%40example.com/R&amp;D/Renday/a-1.renday</d:href>
  <d:propstat>
   <d:prop><d:getcontentlength>42</d:getcontentlength></d:prop><d:status>HTTP/1.1 200 OK</d:status>
  </d:propstat>
 </d:response>
</d:multistatus>`;

/** The directory has a size, and a file of another app has an escaped name. */
const NGINX_LISTING = `<D:multistatus xmlns:D="DAV:">
<D:response><D:href>/Renday/</D:href>
<D:propstat><D:prop><D:getcontentlength>4096</D:getcontentlength></D:prop></D:propstat></D:response>
<D:response><D:href>/Renday/Copy%20of%20a-1.renday</D:href>
<D:propstat><D:prop><D:getcontentlength>7</D:getcontentlength></D:prop></D:propstat></D:response>
<D:response><D:href>/Renday/a-1.renday</D:href>
<D:propstat><D:prop><D:getcontentlength>42</D:getcontentlength></D:prop></D:propstat></D:response>
</D:multistatus>`;

function createFetch(statuses: number[], body = '') {
  return jest.fn(
    async (_url: string, _init: RequestInit) =>
      ({
        status: statuses.shift(),
        arrayBuffer: async () => new TextEncoder().encode(body).buffer,
      }) as Response,
  );
}

function fetchUntilAborted(_url: string, { signal }: RequestInit) {
  return new Promise<Response>((_resolve, reject) => signal?.addEventListener('abort', reject));
}

function openDirectory(fetchUrl: ConstructorParameters<typeof WebDavStorage>[0], signal?: AbortSignal) {
  return new WebDavStorage(fetchUrl).openDirectory(ACCOUNT, signal);
}

it('sends UTF-8 Basic credentials with no cookies, no cache and no redirect', async () => {
  const fetchUrl = createFetch([200]);
  await openDirectory(fetchUrl).readFile('a');
  expect(fetchUrl).toHaveBeenCalledWith(
    'https://cloud.example.com/dav/Renday/a',
    expect.objectContaining({
      credentials: 'omit',
      redirect: 'manual',
      headers: { Authorization: 'Basic c2FtOnDDpHNzd29yZA==', 'Cache-Control': 'no-cache' },
    }),
  );
});

it('sends nothing to an HTTP address', async () => {
  const fetchUrl = createFetch([200]);
  const directory = new WebDavStorage(fetchUrl).openDirectory({
    ...ACCOUNT,
    address: 'http://cloud.example.com/',
  });
  await expect(directory.listFiles()).rejects.toMatchObject({ reason: 'badAddress' });
  expect(fetchUrl).not.toHaveBeenCalled();
});

it.each([
  ['Apache or Synology', APACHE_LISTING],
  ['Nextcloud', NEXTCLOUD_LISTING],
  ['nginx', NGINX_LISTING],
  ['a server with no namespace prefix', UNPREFIXED_LISTING],
])('lists the files in the response of %s', async (_style, xml) => {
  expect(await openDirectory(createFetch([207], xml)).listFiles()).toEqual([
    { name: 'a-1.renday', byteCount: 42 },
  ]);
});

it('creates a missing directory and lists it again', async () => {
  const fetchUrl = createFetch([404, 201, 207], APACHE_LISTING);
  await openDirectory(fetchUrl).listFiles();
  expect(fetchUrl.mock.calls.map(([, { method }]) => method)).toEqual(['PROPFIND', 'MKCOL', 'PROPFIND']);
});

it('does not report an empty directory when a proxy answers every request with 404', async () => {
  await expect(openDirectory(createFetch([404, 404])).listFiles()).rejects.toMatchObject({
    reason: 'badAddress',
  });
});

it('rejects a truncated listing', async () => {
  const directory = openDirectory(createFetch([207], APACHE_LISTING.slice(0, 200)));
  await expect(directory.listFiles()).rejects.toMatchObject({ reason: 'serverError' });
});

it.each([
  [409, 201],
  [409, 405],
  [404, 201],
])('creates the directory and repeats the PUT after PUT %i and MKCOL %i', async (putStatus, mkcolStatus) => {
  const fetchUrl = createFetch([putStatus, mkcolStatus, 201]);
  await openDirectory(fetchUrl).createFile('a', new Uint8Array(1));
  expect(fetchUrl.mock.calls.map(([, { method }]) => method)).toEqual(['PUT', 'MKCOL', 'PUT']);
});

it.each([
  [401, 'wrongPassword'],
  [403, 'forbidden'],
  [507, 'storageFull'],
  [503, 'serverError'],
  [429, 'serverError'],
  [405, 'badAddress'],
  [302, 'badAddress'],
])('reports status %i as %s', async (status, reason) => {
  await expect(openDirectory(createFetch([status])).createFile('a', new Uint8Array(1))).rejects.toMatchObject(
    {
      reason,
    },
  );
});

it('reports a web page in place of a listing as badAddress', async () => {
  await expect(openDirectory(createFetch([200], '<html>')).listFiles()).rejects.toMatchObject({
    reason: 'badAddress',
  });
});

it('aborts a request at its timeout', async () => {
  const listing = openDirectory(fetchUntilAborted).listFiles();
  jest.advanceTimersByTime(20_000);
  await expect(listing).rejects.toMatchObject({ reason: 'unreachable' });
});

it('aborts a request when the signal aborts', async () => {
  const controller = new AbortController();
  const listing = openDirectory(fetchUntilAborted, controller.signal).listFiles();
  controller.abort();
  await expect(listing).rejects.toMatchObject({ reason: 'unreachable' });
});
