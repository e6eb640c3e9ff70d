import type { LocalizedText } from '@/domain/language';
import type { FieldPath } from '@/domain/publishing/contentProblem';

import { createTutorTurn, getMeanScore, type LearnerTurn, type SessionContent, type Turn } from './session';
import type { Scenario, ScenarioStep } from './speakingPrompts';

/** The number of the learner's replies on every path through a scenario. */
const MIN_REPLY_COUNT = 6;
const MAX_REPLY_COUNT = 10;

type Steps = readonly ScenarioStep[];

/** Returns the step named `stepName`, or the first step for null. */
export function findStep(steps: Steps, stepName: string | null): ScenarioStep | undefined {
  return stepName === null ? steps[0] : steps.find(({ name }) => name === stepName);
}

/** Returns the step after each reply of `step`. Only later steps qualify, so a scenario cannot loop. */
function listNextSteps(steps: Steps, step: ScenarioStep): (ScenarioStep | undefined)[] {
  const laterSteps = steps.slice(steps.indexOf(step) + 1);
  return step.replies.map(({ nextStep }) => findStep(laterSteps, nextStep || null));
}

/** Returns the fewest and the most replies that lead from `step` to an ending. */
export function getReplyCountRange(steps: Steps, step: ScenarioStep): { min: number; max: number } {
  const ranges = new Map<ScenarioStep | undefined, { min: number; max: number }>();
  const getRange = (rangeStep: ScenarioStep | undefined) => ranges.get(rangeStep) ?? { min: 0, max: 0 };
  for (const currentStep of [...steps].reverse().filter(({ replies }) => replies.length > 0)) {
    const nextRanges = listNextSteps(steps, currentStep).map(getRange);
    ranges.set(currentStep, {
      min: 1 + Math.min(...nextRanges.map(({ min }) => min)),
      max: 1 + Math.max(...nextRanges.map(({ max }) => max)),
    });
  }
  return getRange(step);
}

export function createStepTurn({ line, lineZh }: ScenarioStep): Turn {
  return createTutorTurn(line, lineZh);
}

/** Returns the session after the learner has given the reply at `replyIndex` to `step`. */
export function advanceRolePlay(
  scenario: Pick<Scenario, 'id' | 'title' | 'steps'>,
  step: ScenarioStep,
  earlierTurns: readonly Turn[],
  { replyIndex, turn }: { replyIndex: number; turn: LearnerTurn },
): SessionContent {
  const nextStep = listNextSteps(scenario.steps, step)[replyIndex];
  if (!nextStep) throw new Error(`Reply ${replyIndex} of step "${step.name}" has no next step.`);
  const turns = [...earlierTurns, turn, createStepTurn(nextStep)];
  const isFinished = nextStep.replies.length === 0;
  return {
    mode: 'roleplay',
    sourceId: scenario.id,
    title: scenario.title,
    turns,
    stepName: isFinished ? null : nextStep.name,
    isFinished,
    overallScore: isFinished ? getMeanScore(turns) : null,
  };
}

const PROBLEM_MESSAGES = {
  duplicateName: { 'zh-TW': '前面已經有同名的步驟。', en: 'An earlier step has the same name.' },
  unreachable: { 'zh-TW': '沒有任何回答會走到這個步驟。', en: 'No reply leads to this step.' },
  singleReply: {
    'zh-TW': '請提供至少兩種回答；結尾的步驟不要有回答。',
    en: 'Give at least two replies, or none in a step that ends the scenario.',
  },
  missingNextStep: { 'zh-TW': '回答必須接到後面的某個步驟。', en: 'A reply must lead to a later step.' },
  pathLength: {
    'zh-TW': `每一條路線都要讓學員回答 ${MIN_REPLY_COUNT} 到 ${MAX_REPLY_COUNT} 次。`,
    en: `Every path needs ${MIN_REPLY_COUNT} to ${MAX_REPLY_COUNT} replies from the learner.`,
  },
} satisfies Record<string, LocalizedText>;

/** Returns what prevents a scenario with `steps` from being published. */
export function findScenarioProblems(steps: Steps): { path: FieldPath; message: LocalizedText }[] {
  const problems: ReturnType<typeof findScenarioProblems> = [];
  const addProblem = (name: keyof typeof PROBLEM_MESSAGES, ...path: FieldPath) =>
    problems.push({ path: ['steps', ...path], message: PROBLEM_MESSAGES[name] });
  const reachableSteps = new Set([steps[0], ...steps.flatMap((step) => listNextSteps(steps, step))]);

  steps.forEach((step, stepIndex) => {
    if (findStep(steps, step.name) !== step) addProblem('duplicateName', stepIndex, 'name');
    if (!reachableSteps.has(step)) addProblem('unreachable', stepIndex, 'name');
    if (step.replies.length === 1) addProblem('singleReply', stepIndex, 'replies');
    listNextSteps(steps, step).forEach((nextStep, replyIndex) => {
      if (!nextStep) addProblem('missingNextStep', stepIndex, 'replies', replyIndex, 'nextStep');
    });
  });
  if (problems.length === 0 && steps[0]) {
    const { min, max } = getReplyCountRange(steps, steps[0]);
    if (min < MIN_REPLY_COUNT || max > MAX_REPLY_COUNT) addProblem('pathLength');
  }
  return problems;
}
