/**
 * Runs inside the frame. It applies each FrameCommand and forwards input as a PageMessage; the app decides
 * everything else. It is a string because Hermes keeps no source text of functions.
 */
export const frameScript = `
const pager = document.querySelector('main');
const pictures = new Map();
const renderedHtml = new WeakMap();
let pageIndex = 0;
let shortcutCodes = [];
let pagerWidth = pager.clientWidth;

function post(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else parent.postMessage(text, '*');
}

function listSenders(text) {
  const senders = pager.children[pageIndex]?.querySelectorAll('[data-message]') ?? [];
  return [...senders].filter((sender) => sender.dataset.message === text);
}

function fillPictures() {
  for (const image of pager.querySelectorAll('img:not([src])')) {
    if (pictures.has(image.dataset.mediaKey)) image.src = pictures.get(image.dataset.mediaKey);
  }
}

function activatePage(index) {
  const hadFocus = document.hasFocus();
  pageIndex = index;
  [...pager.children].forEach((page, index) => (page.inert = index !== pageIndex));
  if (hadFocus) pager.children[pageIndex]?.focus({ preventScroll: true });
}

function replacePage(page, html) {
  const isOpenPageUpdate = renderedHtml.has(page) && page === pager.children[pageIndex];
  const oldFeedbackIds = [...page.querySelectorAll('.feedback')].map(({ id }) => id);
  const focusedMessage = document.activeElement.dataset.message;
  renderedHtml.set(page, html);
  page.innerHTML = html;
  if (!isOpenPageUpdate) return;
  const feedback = [...page.querySelectorAll('.feedback')].find(({ id }) => !oldFeedbackIds.includes(id));
  if (document.hasFocus()) (feedback ?? listSenders(focusedMessage)[0] ?? page).focus({ preventScroll: true });
  feedback?.scrollIntoView({ block: 'nearest' });
}

function revealSelection() {
  pager.querySelector('.selected')?.scrollIntoView({ block: 'nearest' });
}

const commandHandlers = {
  setAppearance({ language, variables }) {
    document.documentElement.lang = language;
    for (const [name, value] of Object.entries(variables)) {
      document.documentElement.style.setProperty('--' + name, value);
    }
  },
  setPages({ pageCount, htmlByIndex }) {
    if (pager.children.length !== pageCount) {
      pager.innerHTML = '<section tabindex="0" inert></section>'.repeat(pageCount);
    }
    for (const [index, html] of Object.entries(htmlByIndex)) {
      if (renderedHtml.get(pager.children[index]) !== html) replacePage(pager.children[index], html);
    }
    fillPictures();
  },
  showPage(command) {
    const direction = Math.sign(command.pageIndex - pageIndex);
    activatePage(command.pageIndex);
    pager.scrollLeft = pageIndex * pager.clientWidth;
    if (direction === 0 || matchMedia('(prefers-reduced-motion)').matches) return;
    const keyframes = { opacity: [0, 1], transform: ['translateX(' + direction * 32 + 'px)', 'none'] };
    pager.animate(keyframes, { duration: 240, easing: 'ease-out' });
  },
  setSelection({ message }) {
    for (const sender of pager.querySelectorAll('.selected')) sender.classList.remove('selected');
    for (const sender of listSenders(JSON.stringify(message))) sender.classList.add('selected');
    revealSelection();
  },
  setShortcuts({ codes }) {
    shortcutCodes = codes;
  },
  addPicture({ mediaKey, dataUri }) {
    pictures.set(mediaKey, dataUri);
    fillPictures();
  },
  addFont({ family, source }) {
    document.fonts.add(new FontFace(family, source, { weight: '400 700', display: 'swap' }));
  },
};

// react-native-webview dispatches JSON text, on window on iOS and on document on Android; capturing receives both.
addEventListener('message', ({ source, data }) => {
  if (source !== null && source !== parent) return;
  const command = typeof data === 'string' ? JSON.parse(data) : data;
  commandHandlers[command.type](command);
}, true);

pager.addEventListener('click', ({ target }) => {
  const sender = target.closest('[data-message]');
  post(sender ? JSON.parse(sender.dataset.message) : { type: 'clearSelection' });
});

pager.addEventListener('scroll', () => {
  if (pagerWidth === 0 || pagerWidth !== pager.clientWidth) return;
  const index = Math.round(pager.scrollLeft / pagerWidth);
  if (index === pageIndex || !pager.children[index]) return;
  activatePage(index);
  post({ type: 'swipeToPage', pageIndex: index });
});

new ResizeObserver(() => {
  if (pagerWidth !== pager.clientWidth) pager.scrollLeft = pageIndex * pager.clientWidth;
  pagerWidth = pager.clientWidth;
  revealSelection();
}).observe(pager);

addEventListener('keydown', (event) => {
  const shortcutIndex = shortcutCodes.indexOf(event.code);
  const isPress = event.code === 'Space' && event.target.matches('button, summary');
  if (shortcutIndex === -1 || isPress || event.ctrlKey || event.metaKey || event.altKey) return;
  event.preventDefault();
  if (!event.repeat) post({ type: 'pressShortcut', shortcutIndex });
});

post({ type: 'ready' });
`;
