import { act, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Linking } from 'react-native';

import { AppError } from '@/domain/AppError';
import { deleteSpeakingSessionCallable, scorePhraseCallable } from '@/domain/speaking/speakingCallables';
import { DAILY_AI_LIMITS } from '@/domain/subscription/subscription';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { createExpiredSubscription, createProfile } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import type { TestServicesOptions } from '@/tests/support/createTestServices';
import { createLessonServices, openLesson, pressButton } from '@/tests/support/openLesson';
import { renderApp, setAppState, setOnline } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';
import { createLearnerTurn, SENTENCE } from '@/tests/support/speakingFixtures';
import {
  audioMock,
  createScoredResult,
  createSpeakingServices,
  emitAudio,
  recordSpeech,
  resetMicrophone,
  startRecording,
} from '@/tests/support/speakingScreens';

const PLAYBACK_MODE = expect.objectContaining({ allowsRecording: false, playsInSilentMode: true });

beforeEach(resetMicrophone);
afterEach(() => setAppState('active'));

async function openWord(options?: TestServicesOptions) {
  const services = createSpeakingServices(options);
  const scorePhrase = services.handleCallable(scorePhraseCallable, () => createScoredResult());
  await renderApp('/speaking/word', services);
  return { services, scorePhrase };
}

describe('modes', () => {
  test('a locked mode shows the progress toward it', async () => {
    await renderApp('/speaking', createSpeakingServices({ profile: { speakingPassCounts: { word: 2 } } }));
    expect(await screen.findByText('1 more Word session at 70 or more to unlock')).toBeVisible();
  });

  test('a link to a locked mode leads to the mode before it', async () => {
    await renderApp('/speaking/repeat', createSpeakingServices({ profile: {} }));
    await pressButton('Practice Word');
    expect(await screen.findByRole('heading', { name: 'think' })).toBeVisible();
  });

  test('a user without access is offered the plans', async () => {
    await openWord({ subscription: null });
    expect(await screen.findByRole('button', { name: 'See plans' })).toBeVisible();
  });

  test('a level without words says so', async () => {
    await openWord({ profile: { level: 'upper' } });
    expect(await screen.findByText('Nothing to practice here yet')).toBeVisible();
  });

  test('a mode without prompts leads to the other modes', async () => {
    await openWord({ profile: { level: 'upper' } });
    await pressButton('See other modes');
    expect(await screen.findByText('From one word to a conversation')).toBeVisible();
  });

  test('the pass that unlocks a mode is announced', async () => {
    const { services } = await openWord({ profile: { speakingPassCounts: { word: 2 } } });
    await screen.findByText('2 / 3 to unlock');
    await act(async () =>
      services.database.set(`users/${TEST_UID}`, createProfile({ speakingPassCounts: { word: 3 } })),
    );
    expect(await screen.findByText('Repeat unlocked!')).toBeVisible();
  });
});

describe('the microphone', () => {
  test('is requested at the first recording and not before', async () => {
    await openWord();
    await screen.findByRole('button', { name: 'Record' });
    expect(audioMock.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
    await startRecording();
    expect(audioMock.requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('refused in the prompt, is explained with a link to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    audioMock.fakeMicrophone.promptAnswer = 'denied';
    await openWord();
    await pressButton('Record');
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('allowed in the settings, is usable on return', async () => {
    audioMock.fakeMicrophone.permission = 'denied';
    await openWord();
    await screen.findByText('Microphone access is off');
    await setAppState('background');
    audioMock.fakeMicrophone.permission = 'granted';
    await setAppState('active');
    expect(await screen.findByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test('discards the recording when the app goes to the background', async () => {
    const { scorePhrase } = await openWord();
    await startRecording();
    await emitAudio(2);
    await setAppState('background');
    expect(screen.getByText(/recording was interrupted/)).toBeVisible();
    expect(scorePhrase).not.toHaveBeenCalled();
  });

  test.each([
    ['a stop', () => pressButton('Stop recording').then(() => emitAudio(1))],
    ['a call', () => setAppState('inactive')],
    ['leaving the screen', () => pressButton('Back')],
  ])('is released and the loudspeaker restored after %s', async (_description, endRecording) => {
    await openWord();
    await startRecording();
    audioMock.setAudioModeAsync.mockClear();
    await endRecording();
    expect(audioMock.fakeMicrophone.isStreaming).toBe(false);
    expect(audioMock.setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
  });
});

describe('a word', () => {
  test('is spoken first, audibly with the silent switch on', async () => {
    audioMock.setAudioModeAsync.mockClear();
    jest.mocked(Speech.speak).mockClear();
    await openWord();
    await waitFor(() => expect(Speech.speak).toHaveBeenCalledWith('think', expect.anything()));
    expect(audioMock.setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
  });

  test('shows the wrong sound, the sound heard and a tip', async () => {
    await openWord();
    await recordSpeech();
    expect(await screen.findByRole('button', { name: 'θ, wrong' })).toBeVisible();
    expect(screen.getByText(/sounded like \[s\]\. Put your tongue lightly between your teeth/)).toBeVisible();
  });

  test('names a sound that was added', async () => {
    const { scorePhrase } = await openWord();
    const turn = createLearnerTurn('think');
    Object.assign(turn.assessment!.words[0]!.phones[0]!, {
      status: 'unclear',
      heardPhone: null,
      addedPhone: 'R',
    });
    scorePhrase.mockReturnValue(createScoredResult({ turns: [turn] }));
    await recordSpeech();
    expect(await screen.findByText(/an extra \[r\]/)).toBeVisible();
  });

  test('goes into the review queue if it was mispronounced', async () => {
    const { services } = await openWord();
    await recordSpeech();
    await waitFor(() =>
      expect(services.database.list(`users/${TEST_UID}/reviewCards`)).toMatchObject([
        { content: { kind: 'pronunciation', term: 'think' } },
      ]),
    );
  });

  test('that was not heard asks for another try', async () => {
    const { scorePhrase } = await openWord();
    scorePhrase.mockReturnValue({ status: 'rejected', reason: 'noSpeech' });
    await recordSpeech();
    expect(await screen.findByText("We couldn't hear you, try again")).toBeVisible();
  });

  test('can be skipped', async () => {
    await openWord();
    await pressButton('Skip');
    expect(await screen.findByRole('heading', { name: 'market' })).toBeVisible();
  });

  test('cannot be recorded offline', async () => {
    const { services } = await openWord();
    await screen.findByRole('button', { name: 'Record' });
    await setOnline(services, false);
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  });

  test('cannot be recorded at the daily limit', async () => {
    const usagePath = `users/${TEST_UID}/aiUsage/${getTaipeiDate(Date.now())}`;
    await openWord({ documents: { [usagePath]: { count: DAILY_AI_LIMITS.smart } } });
    await screen.findByText('Daily AI limit reached, resets at midnight');
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  });
});

describe('the window', () => {
  test('can be rotated without ending a recording', async () => {
    await openWord();
    await startRecording();
    setWindowSize(844, 390);
    expect(audioMock.fakeMicrophone.isStreaming).toBe(true);
  });

  test('on a computer lists the round, from which any word can be chosen', async () => {
    setWindowSize(1440, 900);
    await openWord();
    await pressButton(/market/);
    expect(await screen.findByRole('heading', { name: 'market' })).toBeVisible();
  });
});

describe('a recording whose upload failed', () => {
  async function failUpload() {
    const { scorePhrase } = await openWord();
    scorePhrase.mockImplementationOnce(() => Promise.reject(new AppError('timeout', 'No response.')));
    await recordSpeech();
    await screen.findByText("Your recording wasn't sent.");
    return scorePhrase;
  }

  test('is sent again with the same audio and ids', async () => {
    const scorePhrase = await failUpload();
    await pressButton('Retry');
    await screen.findByRole('button', { name: 'My recording' });
    expect(scorePhrase.mock.calls[1]).toEqual(scorePhrase.mock.calls[0]);
  });

  test.each(['Back', 'Skip'])('is kept when the learner presses %s and then stays', async (buttonName) => {
    await failUpload();
    await pressButton(buttonName);
    await pressButton('Stay');
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('is discarded once the learner confirms', async () => {
    await failUpload();
    await pressButton('Skip');
    await pressButton('Discard');
    expect(await screen.findByRole('heading', { name: 'market' })).toBeVisible();
  });

  test('can still be retried after a new recording is interrupted', async () => {
    await failUpload();
    await startRecording();
    await setAppState('background');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});

describe('Repeat', () => {
  test("offers the sentences of the user's level", async () => {
    await renderApp('/speaking/repeat', createSpeakingServices());
    expect(await screen.findByRole('heading', { name: SENTENCE })).toBeVisible();
  });

  test("opens the Lesson Player's active sentence", async () => {
    const services = createLessonServices({ profile: { speakingPassCounts: { word: 3 } } });
    const scorePhrase = services.handleCallable(scorePhraseCallable, () => createScoredResult());
    await openLesson(services, '/lessons/tea_one?startSec=29');
    await pressButton('Say this sentence');
    await recordSpeech();
    expect(scorePhrase).toHaveBeenCalledWith(
      expect.objectContaining({ sourceType: 'lesson', sourceId: 'tea_one', text: 'The drink caught on.' }),
    );
  });

  test('says so when a transcript has no sentences', async () => {
    const documents = { 'lessonContents/silent': { isPublished: true, cues: [] } };
    await renderApp(
      '/speaking/repeat?sourceType=lesson&sourceId=silent&cueIndex=0',
      createSpeakingServices({ documents }),
    );
    expect(await screen.findByText('Nothing to practice here yet')).toBeVisible();
  });

  test('is not offered in the Lesson Player while it is locked', async () => {
    await openLesson(createLessonServices(), '/lessons/tea_one?startSec=29');
    await screen.findByTestId('active-sentence');
    expect(screen.queryByRole('button', { name: 'Say this sentence' })).toBeNull();
  });
});

describe('a stored session', () => {
  const documents = { [`users/${TEST_UID}/speakingSessions/session-1`]: createScoredResult().session };

  test('plays its recording after the subscription has ended', async () => {
    await renderApp(
      '/speaking/sessions/session-1',
      createSpeakingServices({ documents, subscription: createExpiredSubscription() }),
    );
    await pressButton('My recording');
    await waitFor(() =>
      expect([...audioMock.activePlayers]).toMatchObject([
        { source: 'https://media.test/recordings/a/b.wav', currentStatus: { playing: true } },
      ]),
    );
  });

  test('is listed on the modes screen, and leads on to more practice', async () => {
    await renderApp('/speaking', createSpeakingServices({ documents }));
    await pressButton(/think/);
    await pressButton('Practice more words');
    expect(await screen.findByRole('button', { name: 'Record' })).toBeVisible();
  });

  test('is deleted from Progress through the function that deletes its audio', async () => {
    const services = createSpeakingServices({ documents });
    const deleteSession = services.handleCallable(deleteSpeakingSessionCallable, () => ({}));
    await renderApp('/progress?collection=speakingSessions', services);
    await pressButton('Delete think');
    await pressButton('Delete');
    await screen.findByText('No speaking sessions yet');
    expect(deleteSession).toHaveBeenCalledWith({ sessionId: 'session-1' });
  });
});
