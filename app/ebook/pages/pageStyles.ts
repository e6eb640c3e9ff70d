import { columnWidths, radii, sizes } from '@/constants/layout';

const sharedStyles = `
.column { display: flex; flex-grow: 1; flex-direction: column; gap: 20px; width: 100%; max-width: ${columnWidths.regular - 24}px; margin: 0 auto; padding: 24px var(--gutter) 16px; }
.column.wide { max-width: ${columnWidths.wide}px; }
.heading::after { content: ''; display: block; width: 48px; height: 4px; margin-top: 16px; border-radius: 2px; background: var(--goldFill); }
.heading .eyebrow { margin-bottom: 8px; }
.eyebrow { color: var(--goldText); font: 700 0.8125rem/1.5 var(--bold); letter-spacing: 0.1em; text-transform: uppercase; }
.hint { display: flex; align-items: center; gap: 8px; color: var(--mutedText); font-size: 0.875rem; }
.folio { display: flex; justify-content: space-between; margin-top: auto; padding-top: 12px; border-top: 1px solid var(--border); color: var(--mutedText); font-size: 0.75rem; }
.folio b { margin-right: 4px; font-family: var(--display); }
.button { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: ${sizes.button}px; padding: 8px 24px; border-radius: ${radii.card}px; font: 700 1rem/1.4 var(--bold); text-align: center; }
.button.tinted { color: var(--accent); background: var(--accentTint); }
.button.inverse { color: var(--media); background: var(--onMedia); }
@media (hover: hover) { .button:hover, .entry:hover, .chip:hover, .listed-word:hover { filter: brightness(0.94); } }
@media (min-width: 720px) and (min-height: 400px) {
  h1 { font-size: 3rem; }
  .column { padding-top: 36px; }
}`;

const coverStyles = `
.full-bleed { position: relative; isolation: isolate; display: flex; flex-grow: 1; flex-direction: column; align-items: center; justify-content: center; gap: 20px; padding: 20px var(--gutter); color: var(--onMedia); text-align: center; text-wrap: balance; }
.full-bleed .eyebrow, .full-bleed small { color: var(--onMediaSecondary); }
.full-bleed :focus-visible { outline-color: var(--onMedia); }
.backdrop { position: absolute; z-index: -1; inset: 0; overflow: hidden; background: var(--media); }
.backdrop .picture { height: 100%; opacity: 0.45; filter: saturate(1.3); }
/* One magnified corner of the cover tints the page in the issue's color. */
.backdrop img { object-fit: fill; transform: scale(40); transform-origin: 98% 98%; filter: blur(2px); }
.backdrop::after { content: ''; position: absolute; top: -32vmin; right: -28vmin; width: 90vmin; height: 90vmin; border-radius: 50%; background: var(--mediaGlow); opacity: 0.4; }
.cover-art .picture { width: clamp(132px, (100vh - 190px) * 0.75, 80vw); aspect-ratio: 3 / 4; border-radius: 4px ${radii.small}px ${radii.small}px 4px; box-shadow: 0 16px 40px var(--backdrop); }
.cover-text { display: flex; flex-direction: column; align-items: center; gap: 2px; }
.cover-text .button { margin-top: 14px; }
.closing { gap: 14px; }
.closing > .icon { fill: var(--goldFill); stroke: none; font-size: min(56px, 8vh); }
.closing > .button, .totals { width: min(100%, 22rem); }
.totals { display: flex; margin: 8px 0; padding: 14px 0; border-block: 1px solid var(--mediaGlow); font-size: 0.8125rem; }
.totals li { flex: 1; }
.totals b { display: block; font: 700 2rem/1.25 var(--display); }
@media (max-height: 520px) {
  .closing { gap: 8px; padding-block: 12px; }
  .closing > .icon { display: none; }
  .full-bleed { padding-block: 12px; }
}
@media (max-height: 320px) {
  .closing { flex-flow: row wrap; align-content: center; gap: 4px 16px; }
  .closing > :is(h1, p) { width: 100%; }
  .closing > .eyebrow, .closing > .totals + p { display: none; }
  .closing > .button { width: auto; }
  .totals { width: 100%; padding: 6px 20%; }
}
@media (orientation: portrait), (max-width: 559.98px) {
  .cover-art .picture { max-width: 560px; }
  /* The cover art shows the title, so the heading is for screen readers only. */
  .cover h1 { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
}
@media (orientation: landscape) and (min-width: 560px) {
  .cover { flex-direction: row; gap: 6vw; text-align: left; }
  .cover-art .picture { width: min(84vh * 0.75, 42vw); }
  .cover-text { align-items: flex-start; gap: clamp(2px, 2vh - 3px, 16px); max-width: 24rem; }
}`;

const contentsStyles = `
.entries { display: grid; }
.entries li + li { border-top: 1px solid var(--border); }
.entry { display: grid; grid-template-columns: min(96px, 24vw) 1fr auto; align-items: center; gap: 0 14px; width: 100%; padding: 12px 0; }
.entry .picture { aspect-ratio: 4 / 3; border-radius: ${radii.small}px; }
.entry .letters { display: grid; place-items: center; color: var(--goldText); background: var(--goldTint); font: 700 28px var(--display); }
.entry b { font: 700 1.125rem/1.25 var(--display); }
.entry-number { color: var(--goldText); font: 700 1.25rem var(--display); }
@media (min-width: 640px) and (max-height: 399.98px) {
  .entries { grid-template-columns: 1fr 1fr; column-gap: 32px; }
  .entries li + li { border: 0; }
}
@media (min-width: 720px) and (min-height: 400px) {
  .entries { grid-template-columns: repeat(3, 1fr); gap: 8px 24px; }
  .entries li + li { border: 0; }
  .entry { grid-template-columns: 1fr auto; align-items: baseline; gap: 12px; }
  .entry .picture { grid-column: 1 / -1; align-self: start; aspect-ratio: 16 / 10; }
}
@media (min-width: 720px) and (orientation: portrait) { .entries { grid-template-columns: 1fr 1fr; } .entry .picture { aspect-ratio: 16 / 9; } }`;

const articleStyles = `
.hero .picture { width: 100%; max-height: 44vh; aspect-ratio: 16 / 9; }
.paragraph:first-child:not(:has(h2, blockquote, li, table))::first-letter { float: left; padding: 0.09em 0.1em 0 0; color: var(--accent); font: 700 3.6em/0.86 var(--display); }
.article { display: flex; flex-grow: 1; flex-direction: column; }
.extras { display: grid; gap: 20px; }
.key-words { padding: 16px; border-radius: ${radii.card}px; background: var(--background); }
.key-words div { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 10px; }
.chip { min-height: ${sizes.touchTarget}px; padding: 6px 14px; border: 1px solid var(--border); border-radius: ${radii.option}px; background: var(--card); }
.chip b { font-family: var(--display); }
.chip span { color: var(--mutedText); font-size: 0.875rem; }
.chip.selected { border-color: var(--accent); color: var(--accent); }
@media (min-width: 720px) and (orientation: landscape) {
  .article { display: grid; grid-template: auto auto 1fr auto / minmax(0, 1fr) clamp(220px, 32%, 360px); gap: 20px 5%; width: 100%; max-width: 1080px; margin: 0 auto; padding: clamp(16px, 5vh, 40px) var(--gutter) 16px; }
  .article .column { display: contents; }
  .hero { grid-area: 1 / 2; }
  .hero .picture { max-height: none; border-radius: ${radii.card}px; }
  .article .heading { grid-area: 1 / 1; align-self: end; }
  .article .hint { grid-area: 2 / 1; }
  .article .body { grid-area: 3 / 1; }
  .extras { grid-area: 2 / 2 / 4; align-self: start; }
  .article .folio { grid-area: 4 / 1 / 4 / 3; }
}
@media (min-width: 1000px) and (min-height: 560px) {
  .paragraph { font-size: 1.25rem; }
  .extras { position: sticky; top: 24px; }
}`;

const quizStyles = `
.question { display: grid; gap: 8px; margin-bottom: 8px; }
.question h2 { display: flex; align-items: baseline; gap: 12px; margin-bottom: 4px; font-size: 1.125rem; line-height: 1.45; }
.question h2 b { flex: none; color: var(--goldText); font: 700 1.5rem/1 var(--display); }
.option { display: flex; align-items: center; gap: 12px; min-height: ${sizes.button}px; padding: 8px 14px; border: 1.5px solid var(--border); border-radius: ${radii.option}px; }
.option b { display: grid; flex: none; place-items: center; width: 1.75rem; height: 1.75rem; border-radius: 50%; color: var(--mutedText); background: var(--surface); font-size: 0.8125rem; }
.option span { flex: 1; }
.correct { --result: var(--success); --resultTint: var(--successTint); }
.incorrect { --result: var(--error); --resultTint: var(--errorTint); }
.option.correct, .option.incorrect { border-color: var(--result); background: var(--resultTint); }
.option.correct b, .option.incorrect b { color: var(--card); background: var(--result); }
.option i, .feedback b { color: var(--result); }
.feedback { padding: 12px 16px; border-radius: ${radii.option}px; background: var(--background); font-size: 0.9375rem; line-height: 1.7; }
.score { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; }
.score > b { font: 700 1.25rem var(--display); }
@media (hover: hover) { .option:enabled:hover { border-color: var(--accent); } }`;

const wordListStyles = `
.word-list { display: grid; column-gap: 40px; }
.word-list li { padding: 12px 0 16px; border-top: 1px solid var(--border); }
.listed-word { display: flex; align-items: center; justify-content: space-between; gap: 12px; width: 100%; line-height: 1.7; }
.listed-word b { margin-right: 4px; font: 700 1.3125rem/1.4 var(--display); }
.listed-word .icon { width: ${sizes.touchTarget}px; height: ${sizes.touchTarget}px; padding: 11px; border-radius: 50%; color: var(--accent); background: var(--accentTint); }
.listed-word.selected .icon { color: var(--onAccent); background: var(--accent); }
.phonetic { color: var(--mutedText); font: 0.875rem var(--phonetic); }
.badge { margin-right: 4px; padding: 2px 8px; border-radius: ${radii.pill}px; color: var(--goldText); background: var(--goldTint); font: 700 0.75rem var(--bold); }
.example { margin-top: 8px; font-size: 0.9375rem; }
@media (min-width: 720px) { .word-list { grid-template-columns: 1fr 1fr; } }`;

export const pageStyles =
  sharedStyles + coverStyles + contentsStyles + articleStyles + quizStyles + wordListStyles;
