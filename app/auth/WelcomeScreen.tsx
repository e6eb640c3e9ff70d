import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { LegalLinks } from '@/components/LegalLinks';
import { Button, FadeIn, Screen, Stack, Text } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useRuntime';
import type { SocialProvider } from '@/services/auth/AuthService';

import { AuthErrorNotice } from './AuthErrorNotice';
import { CoverFan } from './CoverFan';

/** The window size from which the covers have their full size. */
const FULL_SIZE_WINDOW = { width: 390, height: 800 };

export function WelcomeScreen() {
  const strings = useDictionary(authDictionary);
  const navigation = useNavigation();
  const { auth } = useServices();
  const { width, height } = useLayout();
  const signIn = useMutation({ mutationFn: (provider: SocialProvider) => auth.signInWithProvider(provider) });
  const coverScale = Math.min(1, width / FULL_SIZE_WINDOW.width, (height / FULL_SIZE_WINDOW.height) ** 2);

  return (
    <Screen header="none" width="form" contentStyle={styles.content}>
      <FadeIn style={styles.introduction}>
        <CoverFan scale={coverScale} />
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
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl },
  introduction: { gap: spacing.xl, paddingTop: spacing.lg },
  tagline: { marginTop: spacing.sm },
  actions: { gap: spacing.md },
});
