import { act, screen } from '@testing-library/react-native';
import * as ExpoAudio from 'expo-audio';

import type * as AudioMock from '@/__mocks__/expo-audio';
import { ALL_SPEAKING_MODES_UNLOCKED } from '@/dev/accounts/testLogins';
import type { SpeakingSession } from '@/domain/speaking/session';

import { TEST_UID } from './createTestAuth';
import { createTestServices, type TestServicesOptions } from './createTestServices';
import { pressButton } from './openLesson';
import { createSpeakingSession, speakingDocuments } from './speakingFixtures';

export const audioMock = ExpoAudio as unknown as typeof AudioMock;

export function resetMicrophone(): void {
  Object.assign(audioMock.fakeMicrophone, { permission: 'undetermined', promptAnswer: 'granted' });
  audioMock.requestRecordingPermissionsAsync.mockClear();
}

export function createSpeakingServices({ documents, ...options }: TestServicesOptions = {}) {
  return createTestServices({
    profile: ALL_SPEAKING_MODES_UNLOCKED,
    documents: { ...speakingDocuments, ...documents },
    ...options,
  });
}

export function createScoredResult(overrides: Partial<SpeakingSession> = {}) {
  return { status: 'scored' as const, session: createSpeakingSession({ userId: TEST_UID, ...overrides }) };
}

export async function emitAudio(durationSec: number): Promise<void> {
  const data = new Float32Array(durationSec * 16_000).fill(0.2).buffer;
  await act(async () =>
    audioMock.fakeMicrophone.listeners.forEach((listener) =>
      listener({ data, sampleRate: 16_000, channels: 1, timestamp: 0 }),
    ),
  );
}

export async function startRecording(): Promise<void> {
  await pressButton('Record');
  await screen.findByRole('button', { name: 'Stop recording' });
}

export async function recordSpeech(): Promise<void> {
  await startRecording();
  await pressButton('Stop recording');
  await emitAudio(1);
}
