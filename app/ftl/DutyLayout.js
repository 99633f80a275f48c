import { useWindowDimensions } from 'react-native';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { useIsTablet } from '../../hooks/useIsTablet.js';

/** The results span a portrait tablet, and stand beside the inputs on a landscape one. */
export function DutyLayout({ header, sectors, rest, totals, actions }) {
  const isTablet = useIsTablet();
  const { width, height } = useWindowDimensions();

  if (!isTablet) {
    return (
      <TwoColumnBody
        primary={header}
        secondary={
          <>
            {sectors}
            {rest}
            {totals}
            {actions}
          </>
        }
      />
    );
  }
  if (width < height) {
    return (
      <TwoColumnBody
        header={header}
        primary={
          <>
            {sectors}
            {rest}
          </>
        }
        secondary={
          <>
            {totals}
            {actions}
          </>
        }
      />
    );
  }
  return (
    <TwoColumnBody
      primary={
        <>
          {header}
          {totals}
        </>
      }
      secondary={
        <>
          {sectors}
          {rest}
          {actions}
        </>
      }
    />
  );
}
