import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { LoadingView } from '../../../components/LoadingView.js';
import { Prompt } from '../../../components/Prompt.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenFooter } from '../../../components/ScreenFooter.js';
import { UnsavedChangesPrompt } from '../../../components/UnsavedChangesPrompt.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { selectIsUtcEntry } from '../../../store/ftl/dutySettingsSlice.js';
import { saveImport } from '../../../store/roster/importThunks.js';
import { createClock } from '../../ftl/createClock.js';
import { ImportFailure } from '../ImportFailure.js';
import { DutyReview } from './DutyReview.js';
import { LogbookReview } from './LogbookReview.js';
import { useReview } from './useReview.js';

const TITLE = 'Review import';
const SAVE_LABELS = { calendar: 'Save roster', logbook: 'Save flight hours', export: 'Restore' };

function SaveButton({
  source,
  review: { changes, needsZone, unreadEvents, isOutdated },
  onSave,
  onChooseAnother,
}) {
  const prompt = useSheet();
  if (needsZone) return <Button disabled label="Choose the time zone first" />;
  if (!changes) {
    return (
      <Button
        label={`Choose another ${source.calendar ? 'calendar' : 'file'}`}
        onPress={onChooseAnother}
      />
    );
  }

  return (
    <>
      <Button
        label={SAVE_LABELS[source.kind]}
        isBusy={isOutdated}
        onPress={unreadEvents.length > 0 ? prompt.open : onSave}
      />
      {prompt.isOpen && (
        <Prompt
          title={`Save with ${formatCount(unreadEvents.length, 'event')} unanswered?`}
          message="Any of them could be a duty, so the rest and totals around their days will read “Not checked”."
          actions={[{ label: 'Save anyway', onPress: onSave }]}
          onClose={prompt.close}
        />
      )}
    </>
  );
}

function ReviewScreen({ source, request, onSave }) {
  const review = useReview(source);
  const isUtc = useSelector(selectIsUtcEntry);
  if (!review.isReady) {
    return (
      <Screen title={TITLE} subtitle={source.name}>
        {review.failure ? (
          <ImportFailure failure={review.failure} request={request} />
        ) : (
          <LoadingView message="Checking against the limits" />
        )}
      </Screen>
    );
  }

  const clock = createClock({ timeZone: review.homeBase.timeZone }, isUtc);
  const isLogbook = source.kind === 'logbook';
  const Content = isLogbook ? LogbookReview : DutyReview;

  return (
    <Screen title={TITLE} subtitle={joinTexts([source.name, !isLogbook && clock.fullLabel])}>
      <Content source={source} review={review} clock={clock} />
      <ScreenFooter>
        <SaveButton
          source={source}
          review={review}
          onSave={() => onSave(review)}
          onChooseAnother={source.calendar ? request.listCalendars : request.pickFile}
        />
      </ScreenFooter>
      <UnsavedChangesPrompt hasChanges={review.hasAnswers} />
    </Screen>
  );
}

/** Saves once the review is gone, which would otherwise plan again and ask about its answers. */
function SavingScreen({ review }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    dispatch(saveImport(review));
    navigation.popToTop();
  }, [dispatch, navigation, review]);

  return (
    <Screen title={TITLE}>
      <LoadingView message="Saving" />
    </Screen>
  );
}

export function ImportReview(reviewProps) {
  const [acceptedReview, setAcceptedReview] = useState(null);
  if (acceptedReview) return <SavingScreen review={acceptedReview} />;
  return <ReviewScreen {...reviewProps} onSave={setAcceptedReview} />;
}
