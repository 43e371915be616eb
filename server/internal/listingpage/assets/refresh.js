// Keeps the page current. The server sends the location's revision on connect, after each change
// and as a heartbeat, so a failed refresh is retried by the next message.

const RECONNECT_DELAY_MS = 5000;
const REQUEST_TIMEOUT_MS = 30000;
const PAGE_STATUSES = [200, 404, 410];

let eventSource = null;
let latestRevision = null;
let appliedRevision = null;
let refreshQueue = Promise.resolve();

/** Replaces only the nodes that differ, which preserves scroll positions, focus and typed text. */
function patchNode(current, next) {
  if (current.isEqualNode(next)) return;
  const hasSameShape =
    current.cloneNode().isEqualNode(next.cloneNode()) &&
    current.childNodes.length === next.childNodes.length;
  if (!hasSameShape) {
    current.replaceWith(next);
    return;
  }
  const nextChildren = [...next.childNodes];
  [...current.childNodes].forEach((child, index) => patchNode(child, nextChildren[index]));
}

async function refreshPage() {
  const revision = latestRevision;
  if (revision === appliedRevision) return;
  const response = await fetch(window.location.href, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!PAGE_STATUSES.includes(response.status)) return;
  const nextDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  document.title = nextDocument.title;
  for (const selector of ['body > header', 'body > main', 'body > footer']) {
    patchNode(document.querySelector(selector), nextDocument.querySelector(selector));
  }
  appliedRevision = revision;
}

function handleMessage(event) {
  latestRevision = event.data;
  refreshQueue = refreshQueue.then(refreshPage).catch(console.warn);
}

// EventSource retries after a network error by itself, but not after an HTTP error.
function handleError(event) {
  if (event.target.readyState === EventSource.CLOSED) {
    setTimeout(resetConnection, RECONNECT_DELAY_MS);
  }
}

// A hidden tab holds no stream, because HTTP/1.1 gives a browser six connections to a host.
function resetConnection() {
  eventSource?.close();
  if (document.hidden) return;
  eventSource = new EventSource(document.body.dataset.eventsUrl);
  eventSource.addEventListener('message', handleMessage);
  eventSource.addEventListener('error', handleError);
}

document.addEventListener('visibilitychange', resetConnection);
resetConnection();
