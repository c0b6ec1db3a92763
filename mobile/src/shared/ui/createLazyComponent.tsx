import { type ComponentType, type ReactNode, useEffect, useState } from "react";
import Spinner from "./Spinner";

interface ComponentModule<Props> {
  default: ComponentType<Props>;
}

/**
 * Replaces `React.lazy`, whose Suspense fallback stays for at least 300 ms however soon the module arrives.
 * A failed import reaches the nearest error boundary, and the next mount repeats it.
 */
export function createLazyComponent<Props extends object>(
  importModule: () => Promise<ComponentModule<Props>>,
  Fallback: ComponentType = Spinner
): ComponentType<Props> {
  let cachedModule: ComponentModule<Props> | undefined;
  return function LazyComponent(props: Props): ReactNode {
    const [loadedModule, setLoadedModule] = useState(cachedModule);
    const [importError, setImportError] = useState<Error>();
    useEffect(() => {
      if (loadedModule) return;
      importModule().then((importedModule) => {
        cachedModule = importedModule;
        setLoadedModule(importedModule);
      }, setImportError);
    }, [loadedModule]);
    if (importError) throw importError;
    return loadedModule ? <loadedModule.default {...props} /> : <Fallback />;
  };
}
