import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { homeBaseChosen, selectDutySettings } from '../../../store/ftl/dutySettingsSlice.js';
import { selectHomeBase } from '../../../store/ftl/rosterSelectors.js';
import { formatLocation } from '../dutyText.js';
import { HomeBaseSheet } from './HomeBaseSheet.js';

/** Asks to confirm a zone that storage format 1 assumed, or for the airport of a home base zone. */
export function HomeBaseBanner({ evaluation: { origin } }) {
  const dispatch = useDispatch();
  const { isHomeBaseConfirmed } = useSelector(selectDutySettings);
  const homeBase = useSelector(selectHomeBase);
  const homeBaseSheet = useSheet();
  const airportCode = !homeBase.code && origin.isHome ? origin.code : null;
  if (isHomeBaseConfirmed && !airportCode) return null;

  return (
    <>
      <Banner
        tone="primary"
        icon="home"
        title={
          airportCode
            ? `Is ${airportCode} your home base?`
            : `Is your home base on ${formatLocation(homeBase)}?`
        }
        message={
          airportCode
            ? 'Until you name it, every airport on your home time counts as home base.'
            : 'The limit below assumes that it is.'
        }
        actions={[
          {
            label: 'Yes',
            onPress: () => dispatch(homeBaseChosen(airportCode ?? homeBase.timeZone)),
          },
          { label: 'Choose another', onPress: homeBaseSheet.open },
        ]}
      />
      {homeBaseSheet.isOpen && <HomeBaseSheet onClose={homeBaseSheet.close} />}
    </>
  );
}
