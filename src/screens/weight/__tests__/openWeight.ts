import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { pressButton, startApp } from '../../../test-utils/renderApp';
import { seedWeights } from '../../../test-utils/seedWeights';

export async function startWithWeights(kgByDate, profile = {}) {
  const dependencies = await createTestDependencies({ profile });
  await seedWeights(dependencies, kgByDate);
  await startApp(dependencies);
  return dependencies;
}

export async function openWeight(kgByDate, profile = {}) {
  const dependencies = await startWithWeights(kgByDate, profile);
  await pressButton('Weight');
  return dependencies;
}
