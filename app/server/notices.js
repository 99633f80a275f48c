import { describeFailure } from '../../components/failureTexts.js';
import { SERVER_FAILURE_TEXTS } from './serverFailureTexts.js';

export const SERVER_NOTICES = {
  installFailed({ failure }) {
    const { title, message } = describeFailure(failure, SERVER_FAILURE_TEXTS);
    return { tone: 'caution', message: `${title}. ${message}` };
  },
};
