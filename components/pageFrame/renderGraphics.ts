import { markup, type Markup } from './markup';

const ICON_PATHS = {
  check: 'M5 12.5l4.5 4.5L19 7.5',
  cross: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  arrow: 'M5 12h14M13 6l6 6-6 6',
  play: 'M8 5.5v13l10.5-6.5z',
  speaker: 'M4 9.5v5h3.5L12 18V6L7.5 9.5zM15.5 9.5a4 4 0 010 5M18.5 7a8 8 0 010 10',
  search: 'M10.5 17a6.5 6.5 0 100-13 6.5 6.5 0 000 13zM15.5 15.5L20 20',
  moon: 'M20 14.5A8.5 8.5 0 019.5 4 8.5 8.5 0 1020 14.5z',
};

export function renderIcon(name: keyof typeof ICON_PATHS): Markup {
  return markup`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}

/** A decorative picture. The frame's script sets its `src` when the app has sent the file. */
export function renderPicture(mediaKey: string | null): Markup {
  return markup`<span class="picture">${mediaKey !== null && markup`<img alt="" data-media-key="${mediaKey}">`}</span>`;
}
