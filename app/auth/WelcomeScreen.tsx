import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { CoverFan } from '@/components/CoverFan';
import { LegalLinks } from '@/components/LegalLinks';
import { Button, FadeIn, Screen, Stack, Text } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import { columnWidths, spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useRuntime';
import { useShowcasePosition } from '@/hooks/useShowcasePosition';
import type { SocialProvider } from '@/services/auth/AuthService';

import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthLayout } from './AuthLayout';

/** The window size at which the covers have a scale of 1. */
const BASE_WINDOW = { width: 390, height: 800 };
const MIN_COVER_SCALE = 0.45;
const MAX_COVER_SCALE = 1.6;

export function WelcomeScreen() {
  const strings = useDictionary(authDictionary);
  const navigation = useNavigation();
  const { auth } = useServices();
  const { width, height } = useLayout();
  const signIn = useMutation({ mutationFn: (provider: SocialProvider) => auth.signInWithProvider(provider) });
  const coverScale = Math.min(MAX_COVER_SCALE, width / BASE_WINDOW.width, (height / BASE_WINDOW.height) ** 2);
  const hasCovers = useShowcasePosition() !== 'beside' && coverScale >= MIN_COVER_SCALE;

  return (
    <AuthLayout>
      <Screen header="none" width="narrow" contentStyle={styles.content}>
        <FadeIn style={styles.introduction}>
          {hasCovers && <CoverFan scale={coverScale} />}
          <Stack gap="none" align="center">
            <Text role="heading" variant="numeral" maxFontSizeMultiplier={1.2}>
              Moonread
            </Text>
            <Text variant="subheading">月讀英語</Text>
            <Text color="mutedText" align="center" style={styles.tagline}>
              {strings.tagline}
            </Text>
          </Stack>
        </FadeIn>
        <FadeIn index={1} style={styles.actions}>
          <AuthErrorNotice error={signIn.error} />
          {auth.socialProviders.map((provider) => (
            <Button
              key={provider}
              variant={provider === 'apple' ? 'inverse' : 'secondary'}
              icon={`logo-${provider}`}
              label={strings.providers[provider]}
              isLoading={signIn.isPending && signIn.variables === provider}
              disabled={signIn.isPending}
              onPress={() => signIn.mutate(provider)}
            />
          ))}
          <Button
            variant="secondary"
            icon="mail-outline"
            label={strings.continueWithEmail}
            disabled={signIn.isPending}
            onPress={() => navigation.navigate('EmailSignIn')}
          />
          <Stack gap="xs">
            <Text variant="caption" color="mutedText" align="center">
              {strings.consent}
            </Text>
            <LegalLinks />
          </Stack>
        </FadeIn>
      </Screen>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl },
  introduction: { gap: spacing.xl, paddingTop: spacing.lg },
  tagline: { marginTop: spacing.sm },
  actions: { width: '100%', maxWidth: columnWidths.form, alignSelf: 'center', gap: spacing.md },
});
