import { checkBundleSources, PROJECT_ROOT } from '../releaseBundle';

it('reports a module from dev/', () => {
  expect(checkBundleSources([`${PROJECT_ROOT}/dev/fakes/FakeBilling.ts`])).toEqual([
    'dev/fakes/FakeBilling.ts must not be in a release bundle',
  ]);
});

it("accepts a library's own dev directory", () => {
  expect(checkBundleSources([`${PROJECT_ROOT}/node_modules/library/dev/index.js`])).toEqual([]);
});
