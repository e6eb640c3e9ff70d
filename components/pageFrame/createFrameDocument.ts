import { randomUUID } from 'expo-crypto';

import { baseStyles } from './baseStyles';
import { frameScript } from './frameScript';
import { paragraphStyles } from './paragraphStyles';

/** Returns the empty document that the app fills. It runs one script and can make no request. */
export function createFrameDocument(stylesheet: string): string {
  const nonce = randomUUID();
  const policy = [
    "default-src 'none'",
    `script-src 'nonce-${nonce}'`,
    "style-src 'unsafe-inline'",
    'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return `<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${policy}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>${baseStyles}${paragraphStyles}${stylesheet}</style>
  </head>
  <body>
    <main></main>
    <script nonce="${nonce}">${frameScript}</script>
  </body>
</html>`;
}
