const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\/\//i;
const SECURE_SCHEMES = ['https', 'davs', 'webdavs'];
/** The pages of Nextcloud and ownCloud that people copy, and their WebDAV root without the user's part. */
const NEXTCLOUD_PAGE_PATTERN = /\/(index\.php\/.*|apps\/(files|dashboard)\/.*|login\/|remote\.php\/dav\/)$/;

export function hasInsecureScheme(text: string): boolean {
  const scheme = SCHEME_PATTERN.exec(text.trim())?.[1]?.toLowerCase();
  return scheme !== undefined && !SECURE_SCHEMES.includes(scheme);
}

/** Returns an HTTPS URL that ends with a slash and has no credentials, query or fragment, or `undefined`. */
export function parseServerAddress(text: string): string | undefined {
  if (hasInsecureScheme(text)) return undefined;
  try {
    const { host, pathname } = new URL(`https://${text.trim().replace(SCHEME_PATTERN, '')}`);
    return `https://${host}${pathname.replace(/\/*$/, '/')}`;
  } catch {
    return undefined;
  }
}

/** Lists the WebDAV directories that `address` may mean, in the order to try. All are on the same host. */
export function listCandidateAddresses(address: string, username: string): string[] {
  const nextcloudPath = `remote.php/dav/files/${encodeURIComponent(username)}/`;
  const { origin, pathname } = new URL(address);
  if (NEXTCLOUD_PAGE_PATTERN.test(pathname)) {
    return [origin + pathname.replace(NEXTCLOUD_PAGE_PATTERN, '/') + nextcloudPath];
  }
  return pathname.includes('/remote.php/') ? [address] : [address, address + nextcloudPath];
}
