/**
 * Runs inside the frame. It applies each FrameCommand and forwards input as a PageMessage; the app decides
 * everything else. It is a string because Hermes keeps no source text of functions.
 */
export const frameScript = `
const pager = document.querySelector('main');
const pictures = new Map();
const renderedHtml = new WeakMap();
let pageIndex = 0;
let pagerWidth = pager.clientWidth;

function post(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else parent.postMessage(text, '*');
}

function findSender(text) {
  const senders = pager.children[pageIndex]?.querySelectorAll('[data-message]') ?? [];
  return [...senders].find((sender) => sender.dataset.message === text);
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
  renderedHtml.set(page, html);
  page.innerHTML = html;
  if (!isOpenPageUpdate) return;
  const feedback = [...page.querySelectorAll('.feedback')].find(({ id }) => !oldFeedbackIds.includes(id));
  if (document.hasFocus()) (feedback ?? page).focus({ preventScroll: true });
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
    pager.querySelector('.selected')?.classList.remove('selected');
    findSender(JSON.stringify(message))?.classList.add('selected');
    revealSelection();
  },
  addPicture({ mediaKey, dataUri }) {
    pictures.set(mediaKey, dataUri);
    fillPictures();
  },
  addFont({ family, dataUri }) {
    document.fonts.add(new FontFace(family, 'url(' + dataUri + ')', { weight: '400 700', display: 'swap' }));
  },
};

// react-native-webview dispatches on window on iOS and on document on Android; capturing receives both.
addEventListener('message', ({ source, data }) => {
  if (source !== null && source !== parent) return;
  const command = JSON.parse(data);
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
  if (event.code === 'Escape') post({ type: 'clearSelection' });
  const offset = { ArrowLeft: -1, ArrowRight: 1 }[event.code];
  if (!offset || event.ctrlKey || event.metaKey || event.altKey) return;
  event.preventDefault();
  if (!event.repeat) post({ type: 'openPage', pageIndex: pageIndex + offset });
});

post({ type: 'ready' });
`;
