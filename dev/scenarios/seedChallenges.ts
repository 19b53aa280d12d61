import type { FakeDependencies } from '../fakes/createFakeDependencies';

export async function seedChallenges(_dependencies: FakeDependencies): Promise<void> {}
