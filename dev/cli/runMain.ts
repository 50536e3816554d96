/** Runs a script's entry point and reports a failure as one line. */
export function runMain(main: () => Promise<void>) {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
