import { columnWidths, radii, sizes } from '@/constants/layout';
import { fontNames } from '@/constants/typography';

/** The pager and the elements that several pages share. useStyleVariables supplies the custom properties. */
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
body { color: var(--text); background: var(--card); font: 1rem/1.5 var(--regular); overflow-wrap: anywhere; }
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

.column { display: flex; flex-grow: 1; flex-direction: column; gap: 20px; width: 100%; max-width: ${columnWidths.regular - 24}px; margin: 0 auto; padding: 24px var(--gutter) 16px; }
.column.wide { max-width: ${columnWidths.wide}px; }
.heading::after { content: ''; display: block; width: 48px; height: 4px; margin-top: 16px; border-radius: 2px; background: var(--goldFill); }
.heading .eyebrow { margin-bottom: 8px; }
.eyebrow { color: var(--goldText); font: 700 0.8125rem/1.5 var(--bold); letter-spacing: 0.1em; text-transform: uppercase; }
.hint { display: flex; align-items: center; gap: 8px; color: var(--mutedText); font-size: 0.875rem; }
.folio { display: flex; justify-content: space-between; margin-top: auto; padding-top: 12px; border-top: 1px solid var(--border); color: var(--mutedText); font-size: 0.75rem; }
.folio b { margin-right: 4px; font-family: var(--display); }
.icon { display: block; flex: none; width: 1.25em; height: 1.25em; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.picture { display: block; overflow: hidden; background: var(--coverGradient); }
.picture img { display: block; width: 100%; height: 100%; object-fit: cover; }
.picture img:not([src]) { visibility: hidden; }
.button { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: ${sizes.button}px; padding: 8px 24px; border-radius: ${radii.card}px; font: 700 1rem/1.4 var(--bold); text-align: center; }
.button.tinted { color: var(--accent); background: var(--accentTint); }
.button.inverse { color: var(--media); background: var(--onMedia); }

@media (min-width: 720px) {
  h1 { font-size: 3rem; }
  .column { padding-top: 36px; }
}
`;
