import { fontNames } from '@/constants/typography';

/** The pager and the basic elements. useStyleVariables supplies the custom properties. */
export const baseStyles = `
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-tap-highlight-color: transparent; }
html {
  --regular: '${fontNames.regular}', '${fontNames.phonetic}', sans-serif;
  --bold: '${fontNames.bold}', '${fontNames.phonetic}', sans-serif;
  --display: '${fontNames.display}', '${fontNames.bold}', serif;
  --phonetic: '${fontNames.phonetic}', sans-serif;
  --gutter: clamp(16px, 5.6vw, 32px);
  font-size: var(--rootFontSize);
  -webkit-text-size-adjust: 100%;
  touch-action: manipulation;
}
html, body, main { height: 100%; overflow: hidden; }
body { color: var(--text); font: 1rem/1.5 var(--regular); overflow-wrap: anywhere; text-wrap: pretty; }
body:has(section) { background: var(--card); }
main { display: flex; overflow-x: auto; overscroll-behavior-x: contain; scroll-snap-type: x mandatory; scrollbar-width: none; }
main::-webkit-scrollbar { display: none; }
section {
  display: flex; flex: 0 0 100%; flex-direction: column; overflow: hidden auto;
  scroll-snap-align: start; scroll-snap-stop: always; scroll-padding-block: 24px;
  scrollbar-width: thin; scrollbar-color: var(--surface) transparent;
}
section > * { flex: 0 0 auto; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
section:focus-visible, .feedback:focus-visible { outline: none; }

ol, ul { list-style: none; }
b, h2 { font-family: var(--bold); }
small { display: block; color: var(--mutedText); font: 0.875rem/1.5 var(--regular); }
h1 { font: 700 min(2.125rem, 13vw)/1.15 var(--display); text-wrap: balance; }
h1 small { margin-top: 0.5rem; font-size: 1.125rem; letter-spacing: 0.04em; }
button { border: 0; color: inherit; background: none; font: inherit; text-align: left; }
summary, [data-message] { cursor: pointer; }
button[data-message]:active, summary:active { opacity: 0.65; }

.icon { display: block; flex: none; width: 1.25em; height: 1.25em; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.picture { display: block; overflow: hidden; background: var(--coverGradient); }
.picture img { display: block; width: 100%; height: 100%; object-fit: cover; }
.picture img:not([src]) { visibility: hidden; }
`;
