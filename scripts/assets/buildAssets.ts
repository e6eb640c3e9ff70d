import { buildFonts } from './buildFonts';
import { buildIcons } from './buildIcons';
import { buildIllustrations } from './buildIllustrations';

// Rewrites assets/ from the npm packages that hold the sources. The output is committed.
Promise.all([buildFonts(), buildIcons(), buildIllustrations()]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
