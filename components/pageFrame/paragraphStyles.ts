import { radii, sizes } from '@/constants/layout';

/** Styles the output of `renderParagraphs`. */
export const paragraphStyles = `
.paragraph { font-size: 1.125rem; line-height: 1.75; }
.paragraph.plain, details p { white-space: pre-line; }
.paragraph :is(p, div, h2, blockquote, ul, ol, table):not(:last-child) { margin-bottom: 0.6em; }
.paragraph h2 { font: 700 1.25em/1.3 var(--display); }
.paragraph :is(ul, ol) { padding-left: 1.5em; list-style: revert; }
.paragraph li::marker { color: var(--goldText); font-family: var(--display); }
.paragraph blockquote { padding: 12px 16px; border-radius: ${radii.option}px; color: var(--accent); background: var(--accentTint); font: 700 1.1em/1.5 var(--display); }
.paragraph table { width: 100%; border-collapse: collapse; font-size: 0.875em; line-height: 1.5; }
.paragraph :is(th, td) { padding: 8px; border-bottom: 1px solid var(--border); text-align: left; }
.paragraph th { background: var(--goldTint); font-family: var(--bold); }
figure { margin-bottom: 16px; }
figure .picture { min-height: 120px; border-radius: ${radii.option}px; }
figure .picture img { height: auto; }
.word { border-radius: 4px; }
.key-word { text-decoration: underline 2px var(--goldFill); text-underline-offset: 0.22em; }
.word.selected { color: var(--accent); background: var(--accentTint); box-shadow: 0 0 0 2px var(--accentTint); }
.paragraph-tools { position: relative; clear: both; margin-bottom: 6px; }
.paragraph-tools > button { position: absolute; top: 0; right: 0; }
summary, .paragraph-tools > button { display: flex; align-items: center; gap: 8px; width: fit-content; min-height: ${sizes.touchTarget}px; border-radius: ${radii.small}px; color: var(--mutedText); font-size: 0.8125rem; }
summary::-webkit-details-marker { display: none; }
summary::after { content: ''; width: 0.45em; height: 0.45em; border: solid; border-width: 0 1.5px 1.5px 0; transform: translateY(-25%) rotate(45deg); }
[open] summary::after { transform: translateY(25%) rotate(225deg); }
details p { margin-bottom: 24px; padding-left: 14px; border-left: 2px solid var(--goldFill); color: var(--mutedText); line-height: 1.8; }
@media (hover: hover) {
  .word:hover { background: var(--accentTint); }
  summary:hover, .paragraph-tools > button:hover { color: var(--accent); }
}`;
