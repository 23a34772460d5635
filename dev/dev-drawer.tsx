import { useReducer, useState, type CSSProperties, type ReactNode } from "react";
import { createRoot } from "react-dom/client";
import { resetPreferences } from "@/hooks/use-preferences";
import { DAY_MS, MINUTE_MS } from "@/rules/calendar";
import { REMINDER_KEY } from "./browser-reminders";
import { getDevTime, moveClock } from "./dev-clock";
import { getDevOptions, setDevOptions, type DevOptions } from "./dev-options";
import { localStoreControls, type LocalStoreMode } from "./local-pass-store";

const CLOCK_STEPS = {
  "+1 min": MINUTE_MS,
  "+10 min": 10 * MINUTE_MS,
  "+1 day": DAY_MS,
  "+7 days": 7 * DAY_MS,
  "+366 days": 366 * DAY_MS,
  Reset: null,
};
const STORE_MODES: LocalStoreMode[] = ["working", "failing", "pending", "cancelling"];
const DATABASE_FAULTS: DevOptions["databaseFault"][] = ["none", "write", "open"];

function restartWith(changes: Partial<DevOptions>) {
  setDevOptions(changes);
  location.reload();
}

function loadSampleStudent(sampleResponseCount: number) {
  resetPreferences();
  restartWith({ sampleResponseCount });
}

function ControlGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <fieldset style={styles.group}>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

function OptionSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: Value[];
  value: Value;
  onChange(value: Value): void;
}) {
  return (
    <select
      aria-label={label}
      defaultValue={value}
      onChange={(event) => onChange(event.target.value as Value)}
    >
      {options.map((option) => (
        <option key={option}>{option}</option>
      ))}
    </select>
  );
}

function DevControls() {
  const [time, refreshTime] = useReducer(getDevTime, undefined, getDevTime);
  const options = getDevOptions();
  const [driveUrl, setDriveUrl] = useState(options.driveUrl);
  return (
    <>
      <ControlGroup title={`Clock: ${new Date(time).toLocaleString()}`}>
        {Object.entries(CLOCK_STEPS).map(([label, deltaMs]) => (
          <button
            key={label}
            onClick={() => {
              moveClock(deltaMs);
              refreshTime();
            }}
          >
            {label}
          </button>
        ))}
      </ControlGroup>
      <ControlGroup title="Replace all data with a sample student">
        {[600, 3000, 30_000].map((count) => (
          <button key={count} onClick={() => loadSampleStudent(count)}>
            {count} answers
          </button>
        ))}
      </ControlGroup>
      <ControlGroup title="Pass store">
        <OptionSelect
          label="Store mode"
          options={STORE_MODES}
          value={localStoreControls.mode()}
          onChange={localStoreControls.setMode}
        />
        <button onClick={() => void localStoreControls.approvePending()}>Approve purchase</button>
        <button onClick={() => void localStoreControls.refund()}>Refund</button>
        <label>
          Next purchase date{" "}
          <input
            type="date"
            onChange={(event) =>
              localStoreControls.setPurchaseDate(event.target.valueAsDate?.getTime() ?? null)
            }
          />
        </label>
      </ControlGroup>
      <ControlGroup title="Loopback Drive server">
        <label>
          Address <input value={driveUrl} onChange={(event) => setDriveUrl(event.target.value)} />
        </label>
        <label>
          Account{" "}
          <input
            defaultValue={options.driveAccount}
            onChange={(event) => setDevOptions({ driveAccount: event.target.value })}
          />
        </label>
        <button onClick={() => restartWith({ driveUrl })}>Use this server</button>
      </ControlGroup>
      <ControlGroup title="Database fault">
        <OptionSelect
          label="Database fault"
          options={DATABASE_FAULTS}
          value={options.databaseFault}
          onChange={(databaseFault) => setDevOptions({ databaseFault })}
        />
      </ControlGroup>
      <label>
        <input
          type="checkbox"
          checked={options.hasShortTest}
          onChange={(event) => restartWith({ hasShortTest: event.target.checked })}
        />{" "}
        Add a 20-question full test
      </label>
      <small>Reminder: {localStorage.getItem(REMINDER_KEY) ?? "none"}</small>
    </>
  );
}

function DevDrawer() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <aside aria-label="Developer tools" style={styles.drawer}>
      {isOpen && (
        <div style={styles.panel}>
          <DevControls />
        </div>
      )}
      <button
        aria-label="Developer drawer"
        title="Developer drawer"
        aria-expanded={isOpen}
        style={styles.handle}
        onClick={() => setIsOpen(!isOpen)}
      />
    </aside>
  );
}

export function mountDevDrawer(): void {
  createRoot(document.body.appendChild(document.createElement("div"))).render(<DevDrawer />);
}

const styles = {
  drawer: {
    position: "fixed",
    left: 0,
    top: "50%",
    transform: "translateY(-50%)",
    zIndex: 10_000,
    display: "flex",
    alignItems: "center",
  },
  // Narrower than the page margin, so that it covers none of the app's controls.
  handle: {
    width: 10,
    height: 56,
    padding: 0,
    border: 0,
    borderRadius: "0 8px 8px 0",
    background: "#78849F",
    opacity: 0.5,
    cursor: "pointer",
  },
  panel: {
    display: "grid",
    gap: 8,
    width: 290,
    maxHeight: "90vh",
    overflow: "auto",
    padding: 8,
    font: "13px sans-serif",
    background: "white",
    color: "black",
    border: "1px solid gray",
  },
  group: { display: "flex", flexWrap: "wrap", gap: 6 },
} satisfies Record<string, CSSProperties>;
