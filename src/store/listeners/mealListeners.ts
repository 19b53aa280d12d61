import type { StartListening } from '../rootReducer';

export function addMealListeners(_startListening: StartListening): void {}
