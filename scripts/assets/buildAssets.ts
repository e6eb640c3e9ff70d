import { buildFonts } from './buildFonts';
import { buildIcons } from './buildIcons';
import { buildIllustrations } from './buildIllustrations';
import { buildSounds } from './buildSounds';

// Rewrites assets/ from the npm packages that hold the sources. The output is committed.
Promise.all([buildFonts(), buildIcons(), buildIllustrations(), buildSounds()]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
