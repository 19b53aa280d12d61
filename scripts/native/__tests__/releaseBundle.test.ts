import { checkBundleSources } from '../releaseBundle';

it('reports a module from dev/', () => {
  expect(checkBundleSources(['index.js', 'dev/fakes/FakeBilling.ts'])).toEqual([
    'dev/fakes/FakeBilling.ts must not be in a release bundle',
  ]);
});

it("accepts a library's own dev directory", () => {
  expect(checkBundleSources(['node_modules/library/dev/index.js'])).toEqual([]);
});
