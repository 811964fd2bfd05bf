/** The two forms of an invite link: the web page that is shared, and the app link that it opens. */

const INVITE_LINK =
  /^(?:squadgrid:\/\/invite\/|https?:\/\/[^\s#?]+\/invite\/?(?:\?[^\s#]*)?#)([\w-]{16,64})$/i;

/** The token is in the fragment, which a browser does not send, so it reaches no access log. */
export function buildInviteLink(apiUrl: string, token: string): string {
  return `${apiUrl.replace(/\/$/, '')}/invite#${token}`;
}

/**
 * Returns the token of an invite link, or null for any other `text`. The link's host is ignored:
 * the app looks a token up only on its own server.
 */
export function parseInviteToken(text: string): string | null {
  return INVITE_LINK.exec(text.trim())?.[1] ?? null;
}
