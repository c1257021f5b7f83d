import { format } from "node:util";

// A test that expects output replaces the method with jest.spyOn(console, level).
const loggedErrors: Error[] = [];

for (const level of ["error", "warn"] as const) {
  // Throwing here would not fail the test, because React and Redux catch errors in their callbacks.
  console[level] = (...values: unknown[]) => {
    loggedErrors.push(new Error(`Unexpected console.${level}: ${format(...values)}`));
  };
}

const throwLoggedError = (): void => {
  const [firstError] = loggedErrors.splice(0);
  if (firstError) throw firstError;
};

afterEach(throwLoggedError);
afterAll(throwLoggedError);
