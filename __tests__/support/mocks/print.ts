import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** The file holds the HTML, so that a test can read what was printed. */
export const printToFileAsync = jest.fn(async ({ html }: { html: string }) => {
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
});
