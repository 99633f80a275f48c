import { isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded, appForegrounded } from '../lifecycleActions.js';
import { flushState } from './persistenceThunks.js';

export function addPersistenceListeners(startListening) {
  startListening({
    matcher: isAnyOf(appBackgrounded, appForegrounded),
    effect: (_action, { dispatch }) => dispatch(flushState()),
  });
}
