import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { z } from 'zod';

// unpdf imports an ES module that Jest cannot load, so it runs in a child process.
const EXTRACTION_SCRIPT = `
  import { arrayBuffer } from 'node:stream/consumers';
  import { extractText } from 'unpdf';
  const { text } = await extractText(await arrayBuffer(process.stdin));
  console.log(JSON.stringify(text));
`;

/** Resolves to the text of each page. */
export async function extractPdfPages(pdf: Uint8Array): Promise<string[]> {
  const result = promisify(execFile)(process.execPath, [
    '--input-type=module',
    '--eval',
    EXTRACTION_SCRIPT,
  ]);
  result.child.stdin?.end(pdf);
  const { stdout } = await result;
  return z.array(z.string()).parse(JSON.parse(stdout));
}
