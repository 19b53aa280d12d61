export function usePendingInvite(): void {}
