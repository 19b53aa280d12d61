import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { toLocalDate } from '../domain/dates';
import type { Dependencies } from '../platform/dependencies';
import type { StartupState } from '../services/loadStartupState';
import { externalApi } from './externalApi';
import { addChallengeListeners } from './listeners/challengeListeners';
import { addDeletionListeners } from './listeners/deletionListeners';
import { addDerivedStateListeners } from './listeners/derivedStateListeners';
import { addMealListeners } from './listeners/mealListeners';
import { addPremiumListeners } from './listeners/premiumListeners';
import { addReminderListeners } from './listeners/reminderListeners';
import { addStepListeners } from './listeners/stepListeners';
import { localApi } from './localApi';
import { type AppDispatch, rootReducer, type RootState } from './rootReducer';

export function createStore(dependencies: Dependencies, startupState: StartupState) {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    Dependencies
  >({ extra: dependencies });
  addChallengeListeners(startListening);
  addDeletionListeners(startListening);
  addDerivedStateListeners(startListening);
  addMealListeners(startListening);
  addPremiumListeners(startListening);
  addReminderListeners(startListening);
  addStepListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      device: { today: toLocalDate(dependencies.clock.getNowMs()), isOnline: true },
      entitlement: startupState.entitlement,
      profile: startupState.profile,
      steps: { sourceStatus: startupState.stepSourceStatus, liveCount: 0, hasSyncFailed: false },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every cached record on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(localApi.middleware, externalApi.middleware),
    // The default batches on animation frames, which delays each local query by a frame or two.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
