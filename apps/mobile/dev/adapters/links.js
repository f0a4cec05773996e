/** A `CustomEvent` of this type on `window`, with a URL as its `detail`, opens that URL. */
export const LINK_EVENT_TYPE = 'kudojar:link';

// The parameter is removed, so that a reload is an ordinary start.
function consumeLinkParameter() {
  const pageUrl = new URL(window.location.href);
  const linkUrl = pageUrl.searchParams.get('link');
  pageUrl.searchParams.delete('link');
  window.history.replaceState(null, '', pageUrl);
  return linkUrl;
}

/** `?link=<url>` is the link that launched the app. */
export function createLinksAdapter() {
  const initialUrl = consumeLinkParameter();

  return {
    getInitialUrl: async () => initialUrl,

    subscribe(listener) {
      const handleLink = event => listener(event.detail);
      window.addEventListener(LINK_EVENT_TYPE, handleLink);
      return () => window.removeEventListener(LINK_EVENT_TYPE, handleLink);
    },
  };
}
