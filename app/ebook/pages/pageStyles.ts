import { columnWidths, radii, sizes } from '@/constants/layout';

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
}
@media (max-width: 719.98px) {
  /* The cover art shows the title, so the heading is for screen readers only. */
  .cover h1 { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
}
@media (min-width: 720px) {
  .cover { flex-direction: row; gap: 6vw; text-align: left; }
  .cover-art .picture { width: min((100vh - 80px) * 0.75, 42vw); }
  .cover-text { align-items: flex-start; gap: 16px; max-width: 24rem; }
}`;

const contentsStyles = `
.entries { display: grid; }
.entries li + li { border-top: 1px solid var(--border); }
.entry { display: grid; grid-template-columns: min(96px, 24vw) 1fr auto; align-items: center; gap: 0 14px; width: 100%; padding: 12px 0; }
.entry .picture { aspect-ratio: 4 / 3; border-radius: ${radii.small}px; }
.entry .letters { display: grid; place-items: center; color: var(--goldText); background: var(--goldTint); font: 700 28px var(--display); }
.entry b { font: 700 1.125rem/1.25 var(--display); }
.entry-number { color: var(--goldText); font: 700 1.25rem var(--display); }
@media (min-width: 720px) {
  .entries { grid-template-columns: repeat(3, 1fr); gap: 8px 24px; }
  .entries li + li { border: 0; }
  .entry { grid-template-columns: 1fr auto; align-items: baseline; gap: 12px; }
  .entry .picture { grid-column: 1 / -1; align-self: start; aspect-ratio: 16 / 10; }
}`;

const articleStyles = `
.hero .picture { width: 100%; max-height: 44vh; aspect-ratio: 16 / 9; }
.paragraph { font-size: 1.125rem; line-height: 1.75; }
.paragraph:first-child::first-letter { float: left; padding: 0.09em 0.1em 0 0; color: var(--accent); font: 700 3.6em/0.86 var(--display); }
.word { border-radius: 4px; }
.key-word { text-decoration: underline 2px var(--goldFill); text-underline-offset: 0.22em; }
.word.selected { color: var(--accent); background: var(--accentTint); box-shadow: 0 0 0 2px var(--accentTint); }
details { clear: both; margin-bottom: 6px; }
summary { display: flex; align-items: center; gap: 8px; width: fit-content; min-height: ${sizes.touchTarget}px; color: var(--mutedText); font-size: 0.8125rem; }
summary::-webkit-details-marker { display: none; }
summary::after { content: ''; width: 0.45em; height: 0.45em; border: solid; border-width: 0 1.5px 1.5px 0; transform: translateY(-25%) rotate(45deg); }
[open] summary::after { transform: translateY(25%) rotate(225deg); }
details p { margin-bottom: 24px; padding-left: 14px; border-left: 2px solid var(--goldFill); color: var(--mutedText); line-height: 1.8; }
.key-words { padding: 16px; border-radius: ${radii.card}px; background: var(--background); }
.key-words div { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 10px; }
.chip { min-height: ${sizes.touchTarget}px; padding: 6px 14px; border: 1px solid var(--border); border-radius: ${radii.option}px; background: var(--card); }
.chip b { font-family: var(--display); }
.chip span { color: var(--mutedText); font-size: 0.875rem; }
.chip.selected { border-color: var(--accent); color: var(--accent); }
@media (hover: hover) { .word:hover { background: var(--accentTint); } }
@media (min-width: ${columnWidths.wide}px) {
  .hero { width: ${columnWidths.wide}px; margin: 0 auto; padding: 24px var(--gutter) 0; }
  .hero .picture { border-radius: ${radii.card}px; }
  .paragraph { font-size: 1.25rem; }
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

export const pageStyles = coverStyles + contentsStyles + articleStyles + quizStyles + wordListStyles;
