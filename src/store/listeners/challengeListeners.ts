import type { StartListening } from '../rootReducer';

export function addChallengeListeners(_startListening: StartListening): void {}
