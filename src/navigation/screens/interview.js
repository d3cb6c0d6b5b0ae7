import { ROUTES } from '../routes';

export const INTERVIEW_SCREENS = {
  [ROUTES.interview]: {
    getComponent: () => require('../../screens/interview/InterviewScreen').InterviewScreen,
  },
  [ROUTES.interviewQuestions]: {
    getComponent: () => require('../../screens/interview/QuestionsScreen').QuestionsScreen,
  },
  [ROUTES.interviewResult]: {
    getComponent: () => require('../../screens/interview/SavedResultScreen').SavedResultScreen,
  },
};
