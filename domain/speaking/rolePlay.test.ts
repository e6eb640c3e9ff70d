import { createLearnerTurn, createSteps, scenario } from '@/tests/support/speakingFixtures';

import { advanceRolePlay, findScenarioProblems } from './rolePlay';
import type { ScenarioStep } from './speakingPrompts';

/** Makes the second reply of the step at `stepIndex` lead to `nextStep`. */
function addBranch(steps: ScenarioStep[], stepIndex: number, nextStep: string): ScenarioStep[] {
  const replies = [
    { text: 'Yes.', nextStep: '' },
    { text: 'No.', nextStep },
  ];
  return steps.map((step, index) => (index === stepIndex ? { ...step, replies } : step));
}

function listProblemPaths(steps: ScenarioStep[]): string[] {
  return findScenarioProblems(steps).map(({ path }) => path.join('.'));
}

describe('advanceRolePlay', () => {
  test.each([
    [0, 'step-1'],
    [1, 'step-2'],
  ])('reply %i leads to %s', (replyIndex, expectedStepName) => {
    const steps = addBranch(createSteps(3), 0, 'step-2');
    const content = advanceRolePlay({ ...scenario, steps }, steps[0]!, [], {
      replyIndex,
      turn: createLearnerTurn('Yes.'),
    });
    expect(content).toMatchObject({ stepName: expectedStepName, isFinished: false, overallScore: null });
  });

  test('the last reply finishes the session with the mean score', () => {
    const earlierTurns = [createLearnerTurn('Yes.', { score: 60 })];
    const turn = createLearnerTurn('No.', { score: 91 });
    const content = advanceRolePlay(scenario, scenario.steps[1]!, earlierTurns, { replyIndex: 0, turn });
    expect(content).toMatchObject({ stepName: null, isFinished: true, overallScore: 76 });
  });
});

describe('findScenarioProblems', () => {
  test.each([6, 10])('accepts %i replies', (replyCount) => {
    expect(listProblemPaths(createSteps(replyCount))).toEqual([]);
  });

  test.each([5, 11])('refuses %i replies', (replyCount) => {
    expect(listProblemPaths(createSteps(replyCount))).toEqual(['steps']);
  });

  test('refuses a branch that makes one path too short', () => {
    expect(listProblemPaths(addBranch(createSteps(6), 0, 'step-3'))).toEqual(['steps']);
  });

  test.each(['step-0', 'step-2', 'misspelled'])(
    'refuses a reply of step-2 that leads to "%s"',
    (nextStep) => {
      expect(listProblemPaths(addBranch(createSteps(6), 2, nextStep))).toEqual([
        'steps.2.replies.1.nextStep',
      ]);
    },
  );

  test('refuses a step that no reply leads to', () => {
    const extraStep = { name: 'extra', line: 'Hi.', lineZh: '嗨。', hint: '', replies: [] };
    expect(listProblemPaths([...createSteps(6), extraStep])).toEqual(['steps.7.name']);
  });
});
