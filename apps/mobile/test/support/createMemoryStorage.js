/**
 * A device's disk and keychain, which outlive the app's process. `startProcess` returns the
 * adapters of one process and kills the previous one.
 */
export function createMemoryStorage() {
  const files = new Map();
  const secureValues = new Map();
  const accessedFileNames = [];
  let isDiskFull = false;
  let isKeychainLocked = false;
  let currentProcess = { remainingStepCount: 0 };

  function startProcess() {
    const process = { remainingStepCount: Infinity };
    currentProcess.remainingStepCount = 0;
    currentProcess = process;

    function assertRunning() {
      if (process.remainingStepCount === 0) throw new Error('The process was killed');
    }

    /** A kill can fall between any two steps. */
    function runStep(modifyStorage) {
      assertRunning();
      modifyStorage();
      process.remainingStepCount -= 1;
    }

    function assertKeychainUnlocked() {
      if (isKeychainLocked) throw new Error('The keychain is locked');
    }

    return {
      assertRunning,
      files: {
        async readText(fileName) {
          accessedFileNames.push(fileName);
          return files.get(fileName) ?? null;
        },
        async writeText(fileName, text) {
          accessedFileNames.push(fileName);
          runStep(() => files.set(fileName, text.slice(0, text.length / 2)));
          if (isDiskFull) throw new Error('No space left on device');
          runStep(() => files.set(fileName, text));
        },
        async move(sourceName, destinationName) {
          runStep(() => files.delete(destinationName));
          runStep(() => {
            files.set(destinationName, files.get(sourceName));
            files.delete(sourceName);
          });
        },
        remove: async fileName => runStep(() => files.delete(fileName)),
        list: async () => [...files.keys()],
      },
      secureStorage: {
        async getItem(key) {
          assertKeychainUnlocked();
          return secureValues.get(key) ?? null;
        },
        async setItem(key, value) {
          assertKeychainUnlocked();
          runStep(() => secureValues.set(key, value));
        },
        async removeItem(key) {
          assertKeychainUnlocked();
          runStep(() => secureValues.delete(key));
        },
      },
    };
  }

  return {
    files,
    secureValues,
    /** The name of every file read or written, in order. */
    accessedFileNames,
    startProcess,
    getStoredKeys: () => [...files.keys(), ...secureValues.keys()],

    setDiskFull(value) {
      isDiskFull = value;
    },
    setKeychainLocked(value) {
      isKeychainLocked = value;
    },
    /** Kills the process after `stepCount` more steps. Writing one JSON file takes four. */
    killAfterSteps(stepCount) {
      currentProcess.remainingStepCount = stepCount;
    },
    isKilled: () => currentProcess.remainingStepCount === 0,
  };
}
