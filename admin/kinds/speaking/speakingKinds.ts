import {
  scenarioSourceSchema,
  sentenceSetSourceSchema,
  topicSourceSchema,
} from '@/domain/speaking/speakingPrompts';

import { BLANK_TITLES } from '../commonFields';
import type { EditorKind } from '../EditorKind';
import { ScenarioForm, SentenceSetForm, TopicForm } from './speakingForms';
import { ScenarioPreview, SentenceSetPreview, TopicPreview } from './speakingPreviews';

export const speakingKinds: EditorKind[] = [
  {
    name: 'speakingSentences',
    ownerCollection: 'tutorPrompts',
    sourceSchema: sentenceSetSourceSchema,
    label: { 'zh-TW': '跟讀句組', en: 'Repeat sentences' },
    icon: 'mic-outline',
    illustration: 'parrot',
    titleField: 'title',
    createSource: () => ({ ...BLANK_TITLES, level: '', sentences: [] }),
    Form: SentenceSetForm,
    Preview: SentenceSetPreview,
  },
  {
    name: 'speakingScenarios',
    ownerCollection: 'tutorPrompts',
    sourceSchema: scenarioSourceSchema,
    label: { 'zh-TW': '角色扮演', en: 'Role-play scenarios' },
    icon: 'people-outline',
    illustration: 'performing-arts',
    titleField: 'title',
    createSource: () => ({
      ...BLANK_TITLES,
      level: '',
      picture: '',
      character: '',
      goal: '',
      goalZh: '',
      steps: [],
    }),
    Form: ScenarioForm,
    Preview: ScenarioPreview,
  },
  {
    name: 'speakingTopics',
    ownerCollection: 'tutorPrompts',
    sourceSchema: topicSourceSchema,
    label: { 'zh-TW': '對話話題', en: 'Free-talk topics' },
    icon: 'chatbubbles-outline',
    illustration: 'speaking-head',
    titleField: 'title',
    createSource: () => ({
      ...BLANK_TITLES,
      picture: '',
      opening: '',
      tutorAnswer: '',
      questions: [],
      reactions: [],
    }),
    Form: TopicForm,
    Preview: TopicPreview,
  },
];
