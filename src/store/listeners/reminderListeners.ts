import type { StartListening } from '../rootReducer';

export function addReminderListeners(_startListening: StartListening): void {}
