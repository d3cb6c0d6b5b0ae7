import crisisRegions from '../data/crisisRegions.json';

export const HELPLINE_DIRECTORY_HOST = 'findahelpline.com';

export const CRISIS_REGION_OPTIONS = crisisRegions.map(({ code, name }) => ({
  value: code,
  label: name,
}));

/** Returns the region 'other', which has no numbers, for a `regionCode` that is not listed. */
export function getCrisisRegion(regionCode) {
  const findRegion = (code) => crisisRegions.find((region) => region.code === code);
  return findRegion(regionCode) ?? findRegion('other');
}

export function formatLineAction({ kind, number, keyword }) {
  if (kind === 'call') return `Call ${number}`;
  return keyword ? `Text ${keyword} to ${number}` : `Text ${number}`;
}

/** iOS separates the body of an `sms:` URL with '&', and Android with '?'. */
export function getLineUrl({ kind, number, keyword }, platform) {
  const digits = number.replace(/\D/g, '');
  if (kind === 'call') return `tel:${digits}`;
  return keyword
    ? `sms:${digits}${platform === 'ios' ? '&' : '?'}body=${keyword}`
    : `sms:${digits}`;
}
