import type { TranslationPrompt } from './writingPrompts';

/**
 * Returns `prompts` in practice order: those not practiced recently first, with the ones on `focus` ahead of
 * the rest, and then the practiced ones from the longest ago. `recentPromptIds` is newest first.
 */
export function orderTranslationPrompts<Prompt extends Pick<TranslationPrompt, 'id' | 'focus'>>(
  prompts: Prompt[],
  recentPromptIds: string[],
  focus: string | undefined,
): Prompt[] {
  function getRank(prompt: Prompt): number {
    const recencyIndex = recentPromptIds.indexOf(prompt.id);
    if (recencyIndex >= 0) return 1 + recentPromptIds.length - recencyIndex;
    return prompt.focus === focus ? 0 : 1;
  }
  return [...prompts].sort((left, right) => getRank(left) - getRank(right));
}
