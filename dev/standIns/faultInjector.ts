import type { SqliteConnection } from "@services/sqlite/SqliteDriver";

const DISK_FULL_MESSAGE = "database or disk is full";
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)/;

export type StatementFault = {
  /** Default: every INSERT, UPDATE and DELETE. */
  pattern?: RegExp;
  /** How many matching statements succeed first. Default: 0. */
  skipCount?: number;
  /** How many matching statements then fail. Default: all of them. */
  count?: number;
  /** Default: SQLite's "disk I/O error". */
  message?: string;
};

export type FaultControls = {
  failStatements(fault?: StatementFault): void;
  /** Fails every write as SQLite does on a full disk. */
  simulateFullDisk(): void;
  /** Keeps matching statements, and those queued behind them, pending until `clearFaults`. */
  holdStatements(pattern: RegExp): void;
  clearFaults(): void;
};

/** Makes chosen statements of a real connection fail or wait. */
export function createFaultInjector() {
  let faults: Required<StatementFault>[] = [];
  let heldPattern: RegExp | null = null;
  const releaseCallbacks: (() => void)[] = [];

  function throwIfFaulty(sql: string) {
    for (const fault of faults.filter(({ pattern }) => pattern.test(sql))) {
      if (fault.skipCount > 0) {
        fault.skipCount -= 1;
      } else if (fault.count > 0) {
        fault.count -= 1;
        throw new Error(fault.message);
      }
    }
  }

  async function runWithFaults<Result>(sql: string, runStatement: () => Promise<Result>) {
    if (heldPattern?.test(sql))
      await new Promise<void>((resolve) => releaseCallbacks.push(resolve));
    throwIfFaulty(sql);
    return runStatement();
  }

  const controls: FaultControls = {
    failStatements(fault) {
      const defaults = { pattern: WRITE_STATEMENT, skipCount: 0, count: Infinity };
      faults.push({ ...defaults, message: "disk I/O error", ...fault });
    },
    simulateFullDisk: () => controls.failStatements({ message: DISK_FULL_MESSAGE }),
    holdStatements(pattern) {
      heldPattern = pattern;
    },
    clearFaults() {
      faults = [];
      heldPattern = null;
      for (const release of releaseCallbacks.splice(0)) release();
    },
  };

  function wrapConnection(connection: SqliteConnection): SqliteConnection {
    return {
      ...connection,
      executeScript: (sql) => runWithFaults(sql, () => connection.executeScript(sql)),
      run: (sql, parameters) => runWithFaults(sql, () => connection.run(sql, parameters)),
      getAll: (sql, parameters) => runWithFaults(sql, () => connection.getAll(sql, parameters)),
    };
  }

  return { controls, wrapConnection };
}
