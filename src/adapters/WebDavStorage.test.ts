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
  ['prefixed', APACHE_LISTING],
  ['unprefixed', UNPREFIXED_LISTING],
])('lists the files of a %s response', async (_style, xml) => {
  expect(await openDirectory(createFetch([207], xml)).listFiles()).toEqual([
    { name: 'a-1.renday', byteCount: 42 },
  ]);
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
