// Content that has just appeared or moved ignores taps, which were aimed at what was there before.
// A Touchable guards itself when it mounts. These components guard those that move or are uncovered.
import { useReducer, useState } from 'react';
import { View } from 'react-native';
import { RestartTapGuardContext, TapGuardContext } from '../context/TapGuardContext.js';
import { useTapGuard } from '../hooks/useTapGuard.js';

/** Guards `children` after each change of `changeKey`. Hidden content is spared the renders. */
export function TapGuard({ changeKey, isHidden = false, children }) {
  const isGuarded = useTapGuard(changeKey);
  return <TapGuardContext value={isGuarded && !isHidden}>{children}</TapGuardContext>;
}

/** A View that guards its children when its height changes, since some of them have then moved. */
export function TapGuardView({ style, children }) {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={style}
      onLayout={(event) => setHeight(Math.round(event.nativeEvent.layout.height))}
    >
      <TapGuard changeKey={height}>{children}</TapGuard>
    </View>
  );
}

/** The app or one modal: the scope of useRestartTapGuard, unaffected by the guards beneath it. */
export function TapGuardLayer({ children }) {
  const [restartCount, restartTapGuard] = useReducer((count) => count + 1, 0);
  return (
    <RestartTapGuardContext value={restartTapGuard}>
      <TapGuardContext value={false}>
        <TapGuard changeKey={restartCount}>{children}</TapGuard>
      </TapGuardContext>
    </RestartTapGuardContext>
  );
}
