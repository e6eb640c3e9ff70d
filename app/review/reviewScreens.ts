import { CardListScreen } from './CardListScreen';
import { ReviewHomeScreen } from './ReviewHomeScreen';
import { SessionScreen } from './SessionScreen';

export const reviewScreens = {
  Review: { screen: ReviewHomeScreen, linking: 'review' },
  ReviewCards: { screen: CardListScreen, linking: 'review/cards' },
  ReviewSession: {
    screen: SessionScreen,
    linking: {
      path: 'review/session',
      parse: { cardIds: (text: string) => text.split(',') },
      stringify: { cardIds: (cardIds: string[]) => cardIds.join(',') },
    },
  },
};
