import { Banner } from '../../../components/Banner.js';
import { isSeasonOutOfDate } from '../../../domain/holdover/guidelines.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';

export function SeasonBanner({ season }) {
  const now = useCurrentTime(MINUTE_MS);
  if (!isSeasonOutOfDate(season, now)) return null;
  return (
    <Banner
      tone="warning"
      title="These tables are out of date"
      message={`They are for winter ${season}. Update the app, or use your operator’s current tables.`}
    />
  );
}
