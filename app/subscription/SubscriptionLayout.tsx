import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BenefitList } from '@/components/BenefitList';
import { CoverFan } from '@/components/CoverFan';
import { Showcase } from '@/components/Showcase';
import { Card, Screen, Stack, Text } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { radii, spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { useDocumentTitle } from '@/hooks/useDocumentTitle';
import { useLayout } from '@/hooks/useLayout';
import { useShowcasePosition } from '@/hooks/useShowcasePosition';

import { RestoreButton } from './RestoreButton';
import type { StoreActions } from './useStoreActions';

interface SubscriptionLayoutProps {
  store: StoreActions;
  /** The main action and its terms: pinned to the bottom of a phone, and after `children` on a larger screen. */
  footer: ReactNode;
  children: ReactNode;
}

function Benefits({ isOnMedia = false }: { isOnMedia?: boolean }) {
  const strings = useDictionary(subscriptionDictionary);
  return (
    <Stack gap={isOnMedia ? 'lg' : 'md'}>
      <Text role="heading" aria-level={2} variant="label" color={isOnMedia ? 'onMedia' : 'text'}>
        {strings.includedTitle}
      </Text>
      <BenefitList isOnMedia={isOnMedia} />
    </Stack>
  );
}

/** Shows `children` with what both plans include. */
export function SubscriptionLayout({ store, footer, children }: SubscriptionLayoutProps) {
  const strings = useDictionary(subscriptionDictionary);
  const { isMedium } = useLayout();
  const showcasePosition = useShowcasePosition();
  useDocumentTitle(strings.plansLabel);

  const isBeside = showcasePosition === 'beside';
  return (
    <Screen
      header="close"
      width={showcasePosition ? 'full' : 'narrow'}
      headerTrailing={<RestoreButton store={store} />}
      footer={!isMedium && footer}
      contentStyle={[showcasePosition && styles.spacious, isBeside && styles.row]}
    >
      {isBeside && (
        <Showcase style={[styles.showcase, styles.column]}>
          <CoverFan scale={1.15} />
          <Benefits isOnMedia />
        </Showcase>
      )}
      {showcasePosition === 'above' && (
        <Showcase style={[styles.showcase, styles.banner]}>
          <Stack flex={1}>
            <CoverFan scale={0.9} />
          </Stack>
          <Stack flex={1}>
            <Benefits isOnMedia />
          </Stack>
        </Showcase>
      )}
      <Stack gap={isMedium ? 'lg' : 'md'} style={isBeside && [styles.column, styles.sideForm]}>
        {children}
        {isMedium && <Stack gap="sm">{footer}</Stack>}
        {!showcasePosition && (
          <Card>
            <Benefits />
          </Card>
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacious: { gap: spacing.xl },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  showcase: { borderRadius: radii.hero },
  banner: { flexGrow: 1, flexDirection: 'row', maxHeight: 420 },
  sideForm: { justifyContent: 'center', paddingHorizontal: spacing.xl },
});
