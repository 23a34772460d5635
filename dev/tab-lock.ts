const NOTICE_DELAY_MS = 1000;

/** In a browser, only one tab can open the database. Resolves when this tab may, and holds the lock until it closes. */
export function acquireTabLock(): Promise<void> {
  const notice = document.createElement("h1");
  notice.textContent = "Quarterpoint is open in another tab. Close that tab to continue here.";
  notice.style.cssText =
    "position: fixed; inset: 0; margin: 0; padding: 30vh 24px; background: white; font: 20px sans-serif; text-align: center";
  const timer = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS);
  return new Promise((resolve) => {
    void navigator.locks.request("quarterpoint.database", () => {
      clearTimeout(timer);
      notice.remove();
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}
