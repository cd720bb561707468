const MAX_URL_LENGTH = 2048;
const TRACKING_PARAMETER_PATTERN = /^(utm_.*|mc_[ce]id|wt_mc|fbclid|gclid|ref)$/i;

/** Returns `link` without credentials or tracking parameters, or null unless it is http or https. */
export function parseWebUrl(link: string | undefined, baseUrl: string): URL | null {
  if (link === undefined || !URL.canParse(link, baseUrl)) {
    return null;
  }
  const url = new URL(link, baseUrl);
  if (!['http:', 'https:'].includes(url.protocol) || url.href.length > MAX_URL_LENGTH) {
    return null;
  }
  url.username = '';
  url.password = '';
  const trackingNames = [...url.searchParams.keys()].filter((name) =>
    TRACKING_PARAMETER_PATTERN.test(name),
  );
  trackingNames.forEach((name) => url.searchParams.delete(name));
  return url;
}

export function getSiteHost(url: URL): string {
  return url.host.replace(/^www\./, '');
}

/** Returns a key that every spelling of one article's address shares. It is not a link. */
export function toCanonicalUrl(url: URL): string {
  const path = url.pathname.replace(/\/$/, '');
  const parameters = new URLSearchParams(url.search);
  parameters.sort();
  return `${getSiteHost(url)}${path}?${parameters.toString()}`;
}
