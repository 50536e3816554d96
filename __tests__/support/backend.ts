import { startMailSink } from '@/dev/backend/mailSink';
import { startTestBackend, type TestBackend } from '@/dev/backend/testBackend';

/**
 * Runs the server binary, an SMTP sink and the push relay fake for the tests of
 * the calling file. The result's fields are set once `beforeAll` has run.
 */
export function setUpBackend(env?: NodeJS.Dict<string>): TestBackend {
  const backend: Partial<TestBackend> = {};

  beforeAll(async () => {
    const mail = await startMailSink();
    backend.mail = mail;
    Object.assign(backend, await startTestBackend({ mail, env }));
  });

  afterAll(async () => {
    await backend.stop?.();
    await backend.mail?.stop();
  });

  return backend as TestBackend;
}
