import { createContext, runInContext } from "node:vm";

type Exports = Record<string | symbol, unknown>;

interface BundledModule {
  path: string | undefined;
  factory(...args: unknown[]): void;
  dependencyIds: number[];
  /** Set when evaluation starts. */
  instance?: { exports: Exports };
}

/** Stands in for any native object: each property read, call and construction returns another stub. */
function createNativeStub(): unknown {
  const overrides: Exports = { then: undefined, [Symbol.toPrimitive]: () => "1", *[Symbol.iterator]() {} };
  return new Proxy(function () {}, {
    get: (_target, key) => (Object.hasOwn(overrides, key) ? overrides[key] : createNativeStub()),
    apply: createNativeStub,
    construct: () => createNativeStub() as object,
  });
}

/** The globals that React Native, Expo and their polyfills install before the first module runs. */
const NATIVE_GLOBAL_NAMES = [
  "__nativeComponentRegistry__hasComponent",
  "__reanimatedModuleProxy",
  "__turboModuleProxy",
  "__workletsModuleProxy",
  "clearTimeout",
  "console",
  "ErrorUtils",
  "expo",
  "HermesInternal",
  "nativeFabricUIManager",
  "nativeModuleProxy",
  "queueMicrotask",
  "RN$registerCallableModule",
  "setTimeout",
  "TextEncoder",
  "TransformStream",
];

/**
 * Evaluates every module of a Metro bundle, with native code stubbed. Returns the errors that modules throw, and
 * the exports that an import cycle reads before they are assigned. `modulePaths` is in definition order.
 */
export function evaluateBundle(bundle: string, modulePaths: string[]) {
  const modules = new Map<number, BundledModule>();
  const evaluationStack: BundledModule[] = [];
  const errors: string[] = [];
  const unassignedReads: { path: string | undefined; exportName: string }[] = [];

  const watchExports = (exports: Exports) =>
    new Proxy(exports, {
      get(_target, key) {
        if (exports[key] === undefined)
          unassignedReads.push({ path: evaluationStack.at(-1)?.path, exportName: String(key) });
        return exports[key];
      },
    });

  function requireModule(id: number): Exports {
    const module = modules.get(id);
    if (!module) throw new Error(`Module id ${id} is not in the bundle.`);
    if (module.instance) {
      const { exports } = module.instance;
      return evaluationStack.includes(module) ? watchExports(exports) : exports;
    }
    const instance = { exports: {} };
    module.instance = instance;
    evaluationStack.push(module);
    try {
      module.factory(
        globalObject,
        requireModule,
        importDefault,
        importAll,
        instance,
        instance.exports,
        module.dependencyIds,
      );
    } catch (error) {
      errors.push(`${module.path}: ${String(error)}`);
    }
    evaluationStack.pop();
    return instance.exports;
  }

  function importAll(id: number): Exports {
    const exports = requireModule(id);
    return exports.__esModule ? exports : { ...exports, default: exports };
  }

  const importDefault = (id: number) => importAll(id).default;

  const context = createContext({
    ...Object.fromEntries(NATIVE_GLOBAL_NAMES.map((name) => [name, createNativeStub()])),
    process: { env: { NODE_ENV: "production" } },
    RN$Bridgeless: true,
    __d: (factory: BundledModule["factory"], id: number, dependencyIds: number[]) =>
      modules.set(id, { path: modulePaths[modules.size], factory, dependencyIds }),
    __r: requireModule,
  });
  const globalObject: object = runInContext("globalThis", context);

  // The text before the first definition is Metro's runtime, which requireModule replaces, and the polyfills.
  runInContext(bundle.slice(bundle.indexOf("__d(")), context);
  // A lazy global such as fetch must be loaded through its getter, as it is in the app.
  for (const name of Object.getOwnPropertyNames(globalObject)) Reflect.get(globalObject, name);
  for (const id of modules.keys()) requireModule(id);
  return { errors, unassignedReads };
}
