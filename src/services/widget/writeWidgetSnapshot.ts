import type { Dependencies } from '../../platform/dependencies';

export async function writeWidgetSnapshot(_dependencies: Dependencies): Promise<void> {}
