import type { Dependencies } from '../../../src/platform/dependencies';

function FailingComponent(): never {
  throw new Error('Render failed: the fault parameter is "render"');
}

/** Shows the startup states that a healthy phone never reaches. */
export function injectFault(dependencies: Dependencies, fault: string | null): Dependencies {
  const { database } = dependencies;
  switch (fault) {
    case 'slow-start':
      return { ...dependencies, database: { ...database, open: () => new Promise(() => {}) } };
    case 'database': {
      const open = () =>
        Promise.reject(new Error('Open failed: the fault parameter is "database"'));
      return { ...dependencies, database: { ...database, open } };
    }
    case 'render':
      return { ...dependencies, AdSlot: FailingComponent };
    default:
      return dependencies;
  }
}
