import { EbookScreen } from './EbookScreen';

export const ebookScreens = {
  Ebook: {
    screen: EbookScreen,
    linking: 'issues/:issueId/ebook',
    // The iOS back swipe would compete with turning a page, so it starts only at the screen's edge.
    options: { fullScreenGestureEnabled: false },
  },
};
