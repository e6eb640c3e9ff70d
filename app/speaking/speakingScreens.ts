import { FreeTalkScreen } from './freeTalk/FreeTalkScreen';
import { TopicsScreen } from './freeTalk/TopicsScreen';
import { ModesScreen } from './modes/ModesScreen';
import { RepeatScreen } from './phrase/RepeatScreen';
import { WordScreen } from './phrase/WordScreen';
import { RolePlayScreen } from './rolePlay/RolePlayScreen';
import { ScenariosScreen } from './rolePlay/ScenariosScreen';
import { SessionScreen } from './session/SessionScreen';

export const speakingScreens = {
  Speaking: { screen: ModesScreen, linking: 'speaking' },
  SpeakingWord: { screen: WordScreen, linking: 'speaking/word' },
  SpeakingRepeat: { screen: RepeatScreen, linking: { path: 'speaking/repeat', parse: { cueIndex: Number } } },
  SpeakingScenarios: { screen: ScenariosScreen, linking: 'speaking/role-play' },
  RolePlay: { screen: RolePlayScreen, linking: 'speaking/role-play/:scenarioId/:sessionId' },
  SpeakingTopics: { screen: TopicsScreen, linking: 'speaking/free-talk' },
  FreeTalk: { screen: FreeTalkScreen, linking: 'speaking/free-talk/:topicId/:sessionId' },
  SpeakingSession: { screen: SessionScreen, linking: 'speaking/sessions/:sessionId' },
};
