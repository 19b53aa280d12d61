import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates';
import { deleteExportFiles, deleteImportFiles } from '../../services/backup/transferFiles';
import { finishAccountDeletion } from '../../services/deletion/accountDeletion';
import { dataApi } from '../endpoints/dataEndpoints';
import { appActivated, connectionChanged, recordsReplaced } from '../events';
import { localApi } from '../localApi';
import type { StartListening } from '../rootReducer';

const ACCOUNT_DELETION_RETRY_MS = MINUTE_MS;
/** The app that receives an export can keep reading the file after the share sheet closes. */
const EXPORT_RETENTION_MS = HOUR_MS;

const { deleteAllData, exportBackup, importBackup } = dataApi.endpoints;
const isRecordReplacement = isAnyOf(deleteAllData.matchFulfilled, importBackup.matchFulfilled);

function isAccountDeletionTrigger(action: UnknownAction): boolean {
  const isReconnection = connectionChanged.match(action) && action.payload;
  return isReconnection || appActivated.match(action) || deleteAllData.matchFulfilled(action);
}

export function addDeletionListeners(startListening: StartListening): void {
  startListening({
    predicate: isRecordReplacement,
    effect({ payload: profile }, { dispatch }) {
      dispatch(recordsReplaced(profile));
    },
  });

  startListening({
    predicate: isAccountDeletionTrigger,
    async effect(_, { cancelActiveListeners, delay, dispatch, extra, pause }) {
      cancelActiveListeners();
      while (true) {
        const [attempt] = await pause(Promise.allSettled([finishAccountDeletion(extra)]));
        dispatch(localApi.util.invalidateTags(['Deletion']));
        if (attempt.status === 'fulfilled') {
          return;
        }
        await delay(ACCOUNT_DELETION_RETRY_MS);
      }
    },
  });

  startListening({
    matcher: isAnyOf(exportBackup.matchPending, exportBackup.matchFulfilled),
    async effect(_, { cancelActiveListeners, delay, extra }) {
      cancelActiveListeners();
      await delay(EXPORT_RETENTION_MS);
      await deleteExportFiles(extra);
    },
  });

  // Only at launch: the app also resumes when the file picker or the share sheet closes.
  startListening({
    actionCreator: appActivated,
    async effect(_, { extra, unsubscribe }) {
      unsubscribe();
      await Promise.all([deleteExportFiles(extra), deleteImportFiles(extra)]);
    },
  });
}
