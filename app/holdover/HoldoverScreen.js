import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { evaluateInputs } from '../../domain/holdover/evaluateInputs.js';
import { loadGuidelines } from '../../domain/holdover/guidelines.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useIsPortraitTablet, useIsTablet } from '../../hooks/useIsTablet.js';
import { selectHoldover } from '../../store/holdover/holdoverSlice.js';
import { clearStaleHoldover } from '../../store/holdover/holdoverThunks.js';
import { ShareButton } from '../share/ShareButton.js';
import { formatTableName } from './holdoverTexts.js';
import { HoldoverInputs } from './inputs/HoldoverInputs.js';
import { TableOptions } from './inputs/TableOptions.js';
import { LogButton } from './log/LogButton.js';
import { MetarCard } from './metar/MetarCard.js';
import { AllowanceCard } from './result/AllowanceCard.js';
import { ResultCard } from './result/ResultCard.js';
import { ResultCautions } from './result/ResultCautions.js';
import { SeasonBanner } from './result/SeasonBanner.js';
import { TemperatureQuestion } from './result/TemperatureQuestion.js';
import { UsageNotes } from './result/UsageNotes.js';
import { WeatherTimesCard } from './result/WeatherTimesCard.js';
import { StartControls } from './timer/StartControls.js';
import { TimerBanners } from './timer/TimerBanners.js';
import { TimerCard } from './timer/TimerCard.js';
import { TimerControls } from './timer/TimerControls.js';

export function HoldoverScreen() {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const isPortraitTablet = useIsPortraitTablet();
  const holdover = useSelector(selectHoldover);
  const { inputs, timer } = holdover;
  const guidelines = loadGuidelines(inputs.authority);
  const result = evaluateInputs(inputs);

  useFocusEffect(
    useCallback(() => {
      dispatch(clearStaleHoldover());
      const intervalId = setInterval(() => dispatch(clearStaleHoldover()), MINUTE_MS);
      return () => clearInterval(intervalId);
    }, [dispatch]),
  );

  const resultCard = timer ? (
    <TimerCard holdover={holdover} result={result} />
  ) : (
    <ResultCard inputs={inputs} result={result} />
  );
  const header = (
    <>
      <SeasonBanner season={guidelines.season} />
      {isPortraitTablet && resultCard}
    </>
  );
  const resultColumn = (
    <>
      {!isPortraitTablet && resultCard}
      {result.reason === 'implausibleTemperature' && <TemperatureQuestion inputs={inputs} />}
      {timer ? (
        <TimerBanners holdover={holdover} result={result} />
      ) : (
        <StartControls isBlocked={Boolean(result.reason)} />
      )}
      {result.isAllowance && <AllowanceCard allowance={result} inputs={inputs} />}
      <ResultCautions guidelines={guidelines} inputs={inputs} result={result} />
      <MetarCard holdover={holdover} />
      {isTablet && <WeatherTimesCard inputs={inputs} />}
    </>
  );
  const inputColumn = (
    <>
      <HoldoverInputs holdover={holdover} result={result} />
      {timer && <TimerControls timer={timer} />}
      <TableOptions inputs={inputs} />
      <UsageNotes guidelines={guidelines} inputs={inputs} />
    </>
  );

  return (
    <Screen
      title="Holdover"
      subtitle={formatTableName(guidelines, result.tableNumber)}
      actions={
        <>
          <LogButton />
          <ShareButton kind="holdover" />
        </>
      }
    >
      <TwoColumnBody
        hasPortraitColumns
        header={header}
        primary={resultColumn}
        secondary={inputColumn}
      />
    </Screen>
  );
}
