import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';

/** LiteRT.js logs a stack trace at startup unless a WebGPU adapter exists. */
const ADAPTER_WITHOUT_DEVICE = {
  limits: {},
  features: new Set(),
  requestDevice: (): null => null,
};

/** LiteRT.js has no Node entry point, so this supplies the web worker globals that it uses. */
export function installWorkerGlobals(): void {
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: importEmscriptenScript,
    Module: { printErr: printRuntimeError },
  });
  // From Node 21, `navigator` is a getter and cannot be assigned.
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { gpu: { requestAdapter: (): object => ADAPTER_WITHOUT_DEVICE } },
  });
}

function importEmscriptenScript(scriptPath: string): void {
  const runScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`,
    ['require', '__dirname'],
  );
  Object.assign(globalThis, {
    ModuleFactory: runScript(require, path.dirname(scriptPath)),
  });
}

function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) {
    console.error(line);
  }
}
