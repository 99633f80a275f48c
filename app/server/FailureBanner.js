import { Banner } from '../../components/Banner.js';
import { describeFailure } from '../../components/failureTexts.js';
import { SERVER_FAILURE_TEXTS } from './serverFailureTexts.js';

// In a form with a server address, a typing error also makes the server unreachable.
const FORM_FAILURE_TEXTS = {
  ...SERVER_FAILURE_TEXTS,
  unreachable: {
    ...SERVER_FAILURE_TEXTS.unreachable,
    message: 'Check the server address and your connection.',
  },
};

export function FailureBanner({ failure }) {
  return <Banner {...describeFailure(failure, SERVER_FAILURE_TEXTS)} />;
}

export function FormFailureBanner({ failure }) {
  return <Banner {...describeFailure(failure, FORM_FAILURE_TEXTS)} />;
}
