export function PendingDeletionNotice() {
  return null;
}
