import { UnprocessableError } from '../../http/errors';
import { openPdf } from './open-pdf';

/** Opens the PDF as a viewer would: an owner password alone does not prevent that. */
export async function assertReadablePdf(content: Buffer): Promise<void> {
  try {
    const pdf = await openPdf(content);
    await pdf.getPage(1).finally(() => pdf.loadingTask.destroy());
  } catch (error) {
    const { name, message } = error as Error;
    if (name === 'PasswordException')
      throw new UnprocessableError('password_protected', 'The PDF needs a password to open');
    throw new UnprocessableError('unreadable_file', `The PDF cannot be parsed: ${message}`);
  }
}
