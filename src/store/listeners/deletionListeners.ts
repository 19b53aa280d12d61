import type { StartListening } from '../rootReducer';

export function addDeletionListeners(_startListening: StartListening): void {}
