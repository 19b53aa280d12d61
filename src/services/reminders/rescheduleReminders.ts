import type { Dependencies } from '../../platform/dependencies';

export async function rescheduleReminders(_dependencies: Dependencies): Promise<void> {}
