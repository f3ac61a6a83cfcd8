export const MAX_BYTECODE_BYTES = 5_000_000;

const DEVELOPMENT_SOURCE_PATTERN = /^apps\/mobile\/(dev|test)\/|^tools\/|\.test\.tsx?$/;

/** `sourcePaths` are relative to the repository root. Returns one message per violation. */
export function findBundleViolations(sourcePaths: string[], bytecodeBytes: number): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `The bundle contains the development file ${sourcePath}`);

  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`The bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}
