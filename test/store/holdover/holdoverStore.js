import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { selectLogEntries } from '../../../store/holdover/deicingLogSlice.js';
import { addHoldoverListeners } from '../../../store/holdover/holdoverListeners.js';
import { changeInputs, startTimer } from '../../../store/holdover/holdoverThunks.js';
import { rootReducer } from '../../../store/rootReducer.js';
import { FREEZING_RAIN_INPUTS } from '../../domain/holdover/fixtures.js';
import { createFakeLiveActivity } from '../../fakes/liveActivity.js';
import { createFakeLogger } from '../../fakes/logger.js';
import { createFakeNotificationGateway } from '../../fakes/notificationGateway.js';

export const START_AT = Date.parse('2027-01-12T06:00:00Z');

/** Returns the fake services, `dispatch` and the state getters of a holdover store. */
export function createHoldoverStore(gatewayFields) {
  const extra = {
    haptics: { playAlert: jest.fn(), playTick: jest.fn() },
    liveActivity: createFakeLiveActivity(),
    logger: createFakeLogger(),
    notificationGateway: Object.assign(createFakeNotificationGateway(), gatewayFields),
  };
  const { middleware, startListening } = createListenerMiddleware({ extra });
  addHoldoverListeners(startListening);
  const { dispatch, getState } = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  return {
    ...extra,
    dispatch,
    getHoldover: () => getState().holdover,
    getStatus: () => getState().holdoverStatus,
    getLog: () => selectLogEntries(getState()),
    getNotice: () => getState().notice,
  };
}

/** Starts a timer at START_AT for FREEZING_RAIN_INPUTS with the fields of `inputs`. */
export function createStoreWithTimer({ inputs, gatewayFields } = {}) {
  const store = createHoldoverStore(gatewayFields);
  store.dispatch(changeInputs({ ...FREEZING_RAIN_INPUTS, ...inputs }));
  store.dispatch(startTimer(START_AT));
  return store;
}
