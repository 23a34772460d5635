import type { IapLibrary } from "./iap-library";
import { PassError } from "./pass-errors";

/** Returns a runner for work that needs the store. Callers share one connection, made anew after a failure. */
export function createStoreConnection(iap: IapLibrary) {
  let connection: Promise<void> | null = null;

  async function connect(): Promise<void> {
    if (!(await iap.initConnection())) throw new PassError("notAllowed");
  }

  return async function whenConnected<T>(work: () => Promise<T>): Promise<T> {
    try {
      await (connection ??= connect());
      return await work();
    } catch (error) {
      connection = null;
      throw error;
    }
  };
}
