import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { evaluateInputs } from '../../domain/holdover/evaluateInputs.js';
import { formatTableName } from '../../domain/holdover/formatHoldover.js';
import { loadGuidelines } from '../../domain/holdover/guidelines.js';
import { isIcePelletCondition } from '../../domain/holdover/weatherConditions.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';
import { selectHoldoverInputs, selectHoldoverTimer } from '../../store/holdover/holdoverSlice.js';
import { clearStaleHoldover } from '../../store/holdover/stopThunks.js';
import { ShareButton } from '../share/ShareButton.js';
import { HoldoverInputs } from './inputs/HoldoverInputs.js';
import { AllowanceCard } from './result/AllowanceCard.js';
import { ResultCard } from './result/ResultCard.js';
import { ResultCautions } from './result/ResultCautions.js';
import { SeasonBanner } from './result/SeasonBanner.js';
import { UsageNotes } from './result/UsageNotes.js';
import { WeatherTimesCard } from './result/WeatherTimesCard.js';
import { StartControls } from './timer/StartControls.js';
import { TimerPanel } from './timer/TimerPanel.js';

export function HoldoverScreen() {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const inputs = useSelector(selectHoldoverInputs);
  const timer = useSelector(selectHoldoverTimer);
  const guidelines = loadGuidelines(inputs.authority);
  const result = evaluateInputs(inputs);

  useFocusEffect(
    useCallback(() => {
      dispatch(clearStaleHoldover());
      const intervalId = setInterval(() => dispatch(clearStaleHoldover()), MINUTE_MS);
      return () => clearInterval(intervalId);
    }, [dispatch]),
  );

  const usageNotes = <UsageNotes guidelines={guidelines} inputs={inputs} />;
  const resultColumn = (
    <>
      <SeasonBanner season={guidelines.season} />
      {timer ? (
        <TimerPanel timer={timer} inputs={inputs} result={result} />
      ) : (
        <>
          <ResultCard inputs={inputs} result={result} />
          <StartControls isBlocked={Boolean(result.reason)} />
        </>
      )}
      {isIcePelletCondition(inputs.weatherCondition) && result.reason !== 'missingInput' && (
        <AllowanceCard guidelines={guidelines} inputs={inputs} />
      )}
      <ResultCautions guidelines={guidelines} inputs={inputs} result={result} />
      {isTablet && usageNotes}
    </>
  );
  const inputColumn = (
    <>
      <HoldoverInputs guidelines={guidelines} inputs={inputs} />
      {isTablet ? <WeatherTimesCard inputs={inputs} /> : usageNotes}
    </>
  );

  return (
    <Screen
      title="Holdover"
      subtitle={formatTableName(guidelines, result.tableNumber)}
      actions={<ShareButton kind="holdover" />}
    >
      <TwoColumnBody primary={resultColumn} secondary={inputColumn} />
    </Screen>
  );
}
