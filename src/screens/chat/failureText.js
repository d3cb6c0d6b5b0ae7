const FAILURE_TEXTS = {
  noConsent: 'Not sent. It’s only on your phone.',
  rateLimit: 'Not sent. You reached the hourly limit.',
  noReply: 'Couldn’t get a reply.',
};

/** An interrupted message has no stored `failure`, and reads as one that got no reply. */
export function getFailureText({ failure }) {
  return FAILURE_TEXTS[failure ?? 'noReply'];
}
