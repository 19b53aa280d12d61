import { countAllRecords } from '../../db/allRecords';
import { listWeightEntries } from '../../db/weightEntries';
import type { DateRange } from '../../domain/dates';
import type { Profile } from '../../domain/profile';
import { exportBackup } from '../../services/backup/exportBackup';
import { importBackup } from '../../services/backup/importBackup';
import { pickBackup } from '../../services/backup/pickBackup';
import { deleteImportFiles } from '../../services/backup/transferFiles';
import { importWeights, pickWeightCsv } from '../../services/backup/weightCsvImport';
import { isAccountDeletionDelayed } from '../../services/deletion/accountDeletion';
import { deleteAllData } from '../../services/deletion/deleteAllData';
import { externalApi, invalidateLocalTags } from '../externalApi';
import { LOCAL_TAGS, localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

const localDataApi = localApi.injectEndpoints({
  endpoints: build => ({
    // Has no tags, so that a live step does not count every table again.
    countAllRecords: build.query({
      queryFn: toQueryFn(({ database }) => countAllRecords(database)),
    }),
    listStoredWeights: build.query({
      queryFn: toQueryFn(({ database }, range: DateRange) => listWeightEntries(database, range)),
      providesTags: ['Weight'],
    }),
    importWeights: build.mutation({
      queryFn: toQueryFn(importWeights),
      invalidatesTags: ['Weight'],
    }),
    isAccountDeletionDelayed: build.query({
      queryFn: toQueryFn(isAccountDeletionDelayed),
      providesTags: ['Account', 'Deletion'],
    }),
  }),
});

export const dataApi = externalApi.injectEndpoints({
  endpoints: build => ({
    exportBackup: build.mutation({ queryFn: toQueryFn(exportBackup) }),
    pickBackup: build.mutation({ queryFn: toQueryFn(pickBackup) }),
    pickWeightCsv: build.mutation({ queryFn: toQueryFn(pickWeightCsv) }),
    deleteImportFiles: build.mutation({ queryFn: toQueryFn(deleteImportFiles) }),
    // Both can fail after their transaction has committed, which also changes every list.
    importBackup: build.mutation({
      queryFn: toQueryFn(importBackup),
      onQueryStarted: invalidateLocalTags([...LOCAL_TAGS]),
    }),
    deleteAllData: build.mutation<Profile, void>({
      queryFn: toQueryFn(deleteAllData),
      onQueryStarted: invalidateLocalTags([...LOCAL_TAGS]),
    }),
  }),
});

export const {
  useCountAllRecordsQuery,
  useImportWeightsMutation,
  useIsAccountDeletionDelayedQuery,
  useListStoredWeightsQuery,
} = localDataApi;

export const {
  useDeleteAllDataMutation,
  useDeleteImportFilesMutation,
  useExportBackupMutation,
  useImportBackupMutation,
  usePickBackupMutation,
  usePickWeightCsvMutation,
} = dataApi;
