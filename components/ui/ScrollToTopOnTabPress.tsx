import { useScrollToTop } from '@react-navigation/native';

/** A component, because the hook throws outside a navigator and some screens are shown there. */
export function ScrollToTopOnTabPress({ scrollRef }: { scrollRef: Parameters<typeof useScrollToTop>[0] }) {
  useScrollToTop(scrollRef);
  return null;
}
