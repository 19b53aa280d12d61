import type { Dependencies } from '../../platform/dependencies';

export async function awardBadges(_dependencies: Dependencies): Promise<void> {}
