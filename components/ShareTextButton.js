import { useSystemShare } from '../hooks/useSystemShare.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { describeFailure } from './failureTexts.js';

/** `buildContent` returns the `{ title, text }` to share. */
export function ShareTextButton({ label = 'Share as text', buildContent }) {
  const { failure, shareText } = useSystemShare();
  return (
    <>
      {failure && <Banner {...describeFailure(failure)} />}
      <Button label={label} icon="share-outline" onPress={() => shareText(buildContent)} />
    </>
  );
}
