import { describeSpeechEngine } from '@/tests/support/speech/describeSpeechEngine';

import { createDevSpeechEngineLoader } from './createDevSpeechEngineLoader';

const logInfo = jest.spyOn(console, 'info').mockImplementation(() => undefined);

describe('with no model', () => {
  describeSpeechEngine(createDevSpeechEngineLoader(undefined));

  test('says that it uses the stand-in', () => {
    expect(logInfo).toHaveBeenCalledWith(expect.stringContaining('stand-in'));
  });
});
