import { createContext, useContext } from 'react';
import type { Dependencies } from '../platform/dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

/** For device features that store nothing. Records go through the store's endpoints. */
export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) {
    throw new Error('useDependencies requires a DependenciesContext provider');
  }
  return dependencies;
}
