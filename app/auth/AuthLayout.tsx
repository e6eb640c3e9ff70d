import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BenefitList } from '@/components/BenefitList';
import { CoverFan } from '@/components/CoverFan';
import { Showcase } from '@/components/Showcase';
import { Row, Stack } from '@/components/ui';
import type { Level } from '@/domain/level';
import { useLayout } from '@/hooks/useLayout';
import { useShowcasePosition } from '@/hooks/useShowcasePosition';

/** The window size at which the showcase's covers have a scale of 1. */
const BASE_WINDOW = { width: 900, height: 600 };
const MAX_COVER_SCALE = 1.6;

/** Puts the showcase beside the Screen in `children` where both fit. */
export function AuthLayout({ frontLevel, children }: { frontLevel?: Level; children: ReactNode }) {
  const { width, height } = useLayout();
  const coverScale = Math.min(MAX_COVER_SCALE, width / BASE_WINDOW.width, height / BASE_WINDOW.height);
  return (
    <Row gap="none" align="stretch" flex={1}>
      {useShowcasePosition() === 'beside' && (
        <Stack flex={1}>
          <Showcase style={styles.showcase}>
            <CoverFan scale={coverScale} frontLevel={frontLevel} />
            <BenefitList isOnMedia />
          </Showcase>
        </Stack>
      )}
      <Stack flex={1}>{children}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ showcase: { flex: 1 } });
