import { format } from "node:util";

const consoleErrors = [];

/** Records instead of throwing, because the code under test could catch an exception. */
function recordConsoleOutput() {
  for (const method of ["error", "warn"]) {
    console[method] = (...values) => {
      consoleErrors.push(new Error(`Unexpected console.${method}: ${format(...values)}`));
    };
  }
}

// The first call covers imports. The later ones undo the spy of a test that expected output.
recordConsoleOutput();

afterEach(() => {
  recordConsoleOutput();
  const [firstError] = consoleErrors.splice(0);
  if (firstError) throw firstError;
});
