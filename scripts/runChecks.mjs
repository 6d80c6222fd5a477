import process from 'node:process';

/**
 * Runs every check, prints each result, and sets a failing exit code if any check fails.
 * `checks` maps a name to a function that returns its error messages or throws.
 */
export function runChecks(checks) {
  for (const [name, check] of Object.entries(checks)) {
    const errors = collectErrors(check);
    console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const error of errors) {
      console.log(`  ${error}`);
      process.exitCode = 1;
    }
  }
}

function collectErrors(check) {
  try {
    return check();
  } catch (error) {
    return [error.message];
  }
}
