import { createAccountFunctions } from './account/createAccountFunctions';
import { createContentFunctions } from './content/createContentFunctions';
import type { FunctionDependencies } from './core/FunctionDependencies';
import { createExamFunctions } from './exams/createExamFunctions';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createPushFunctions } from './push/createPushFunctions';
import { createReportFunctions } from './reports/createReportFunctions';
import { createSpeakingFunctions } from './speaking/createSpeakingFunctions';
import { createSubscriptionFunctions } from './subscription/createSubscriptionFunctions';
import { createWritingFunctions } from './writing/createWritingFunctions';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createContentFunctions(dependencies),
    ...createExamFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createPushFunctions(dependencies),
    ...createReportFunctions(dependencies),
    ...createSpeakingFunctions(dependencies),
    ...createSubscriptionFunctions(dependencies),
    ...createWritingFunctions(dependencies),
  };
}
