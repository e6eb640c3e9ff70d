import { ExamBankScreen } from './bank/ExamBankScreen';
import { MockTestScreen } from './mockTest/MockTestScreen';
import { PaperScreen } from './paper/PaperScreen';
import { ResultsScreen } from './results/ResultsScreen';
import { ReviewScreen } from './results/ReviewScreen';

export const examTabs = { Exams: { screen: ExamBankScreen, linking: 'exams' } };

export const examScreens = {
  ExamPaper: { screen: PaperScreen, linking: 'papers/:paperId' },
  MockTest: { screen: MockTestScreen, linking: 'tests/:attemptId', options: { gestureEnabled: false } },
  ExamResults: { screen: ResultsScreen, linking: 'tests/:attemptId/results' },
  ExamReview: { screen: ReviewScreen, linking: 'tests/:attemptId/review' },
};
