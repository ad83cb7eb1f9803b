import { getDocumentProxy } from 'unpdf';

import { UnprocessableError } from '../../http/errors';

/** Opens the PDF as a viewer would: an owner password alone does not prevent that. */
export async function assertReadablePdf(content: Buffer): Promise<void> {
  try {
    // PDF.js detaches the array that it receives, so it gets a copy.
    const pdf = await getDocumentProxy(new Uint8Array(content), { verbosity: 0 });
    await pdf.getPage(1).finally(() => pdf.loadingTask.destroy());
  } catch (error) {
    const { name, message } = error as Error;
    if (name === 'PasswordException')
      throw new UnprocessableError('password_protected', 'The PDF needs a password to open');
    throw new UnprocessableError('unreadable_file', `The PDF cannot be parsed: ${message}`);
  }
}
