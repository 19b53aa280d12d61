<paths>
  <!-- DATA_DIRECTORY in src/native/fileStorage.ts -->
  <files-path name="data" path="data/" />
</paths>
