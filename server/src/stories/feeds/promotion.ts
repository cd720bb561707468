const MARKER =
  '(sponsored|advertorial|advertisement|press[ -]?releases?|chainwire|globenewswire|pr newswire|' +
  '(sponsored|paid|partner|branded)[ -](content|posts?|articles?|story|stories))';

const LABEL_PATTERN = new RegExp(`^${MARKER}$`, 'i');
const TEXT_PATTERN = new RegExp(
  `^${MARKER}(:| [|–—-] | by )|[[(]${MARKER}[\\])]| [|–—-] ${MARKER}$`,
  'i',
);

interface PromotionEvidence {
  title: string;
  summary: string;
  labels: (string | undefined)[];
  url: URL;
}

/** Whether the publisher marks an item as paid. A headline about a sponsorship is still news. */
export function isPromotion({ title, summary, labels, url }: PromotionEvidence): boolean {
  const pathSegments = url.pathname.split('/');
  return (
    [...labels, ...pathSegments].some((label = '') => LABEL_PATTERN.test(label)) ||
    [title, summary].some((text) => TEXT_PATTERN.test(text))
  );
}
