import { listCandidateAddresses, parseServerAddress } from './serverAddress';

const NEXTCLOUD_ROOT = 'https://cloud.example.com/remote.php/dav/files/sam/';

describe('parseServerAddress', () => {
  it.each([
    [' cloud.example.com ', 'https://cloud.example.com/'],
    ['HTTPS://NAS.example.com:5006/My Files', 'https://nas.example.com:5006/My%20Files/'],
    ['davs://nas.example.com/home//', 'https://nas.example.com/home/'],
    ['https://sam:secret@nas.example.com/dav?dir=/#top', 'https://nas.example.com/dav/'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseServerAddress(text)).toBe(expected);
  });

  it.each(['', 'my cloud', 'http://cloud.example.com', 'dav://nas.example.com'])('rejects %j', (text) => {
    expect(parseServerAddress(text)).toBeUndefined();
  });
});

describe('listCandidateAddresses', () => {
  it.each([
    'index.php/apps/files/',
    'apps/files/files/12/',
    'login/',
    'remote.php/dav/',
    'remote.php/dav/files/sam/',
  ])('maps the Nextcloud path /%s to the WebDAV root', (path) => {
    expect(listCandidateAddresses(`https://cloud.example.com/${path}`, 'sam')).toEqual([NEXTCLOUD_ROOT]);
  });

  it('tries a bare host before its Nextcloud root', () => {
    const address = 'https://cloud.example.com/';
    expect(listCandidateAddresses(address, 'sam')).toEqual([address, NEXTCLOUD_ROOT]);
  });
});
