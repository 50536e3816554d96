import { writeContactSheets } from './contactSheets';
import { prepareDemoTemplate } from './demoTemplate';
import { exportPreview } from './preview';

/** Playwright calls the returned function after the last test. */
export default async function setUpRun() {
  const startedAt = Date.now();
  await Promise.all([exportPreview(), prepareDemoTemplate()]);
  return () => writeContactSheets(startedAt);
}
