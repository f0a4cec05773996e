import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';

const STYLES = readFileSync(new URL('joinPage.css', import.meta.url), 'utf8');
const JAR_SVG = readFileSync(new URL('jar.svg', import.meta.url), 'utf8');

const NEW_INVITE_ADVICE =
  'Ask a parent for a new one. It’s in Kudojar under Settings, then Invite.';
const DEFAULT_MESSAGE = {
  heading: 'We can’t open this invite right now',
  advice: 'Try the link again in a few minutes.',
};
const MESSAGE_BY_ERROR_CODE = {
  invite_not_found: {
    heading: 'We can’t find this invite',
    advice: 'Check that you have the whole link, or ask a parent to send it again.',
  },
  invite_expired: { heading: 'This invite has expired', advice: NEW_INVITE_ADVICE },
  invite_revoked: { heading: 'This invite no longer works', advice: NEW_INVITE_ADVICE },
  invite_exhausted: { heading: 'This invite has been used up', advice: NEW_INVITE_ADVICE },
};

// The title leaves out the family's name, because messengers copy it into link previews.
function renderPage(contentHtml) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="description" content="Good habits add up. Save them for something great.">
    <title>Join your family on Kudojar</title>
    <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(JAR_SVG)}">
    <style>${STYLES}</style>
  </head>
  <body>
    <header>Kudojar</header>
    <main>${JAR_SVG}${contentHtml}</main>
    <footer>No account. No ads. No tracking.</footer>
  </body>
</html>`;
}

/** @returns {string} The HTML page whose button opens the invite in the app. */
export function renderInvitePage({ code, familyName }) {
  return renderPage(`
    <h1><small>You’re invited to join</small> <bdi>${escapeHtml(familyName)}</bdi></h1>
    <a class="button" href="kudojar://join/${escapeHtml(code)}">Open in Kudojar</a>
    <section>
      <h2>Nothing happened?</h2>
      <p>Install Kudojar on this phone or tablet, tap <b>Join family</b> and paste this code.</p>
      <code>${escapeHtml(code)}</code>
    </section>`);
}

/** @returns {string} The HTML page that explains why an invite cannot be used. */
export function renderErrorPage(errorCode) {
  const { heading, advice } = MESSAGE_BY_ERROR_CODE[errorCode] ?? DEFAULT_MESSAGE;
  return renderPage(`<hgroup><h1>${heading}</h1><p>${advice}</p></hgroup>`);
}
