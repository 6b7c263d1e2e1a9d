import { getAppConfig } from '../config/appConfig';
import { openMailApp } from '../services/mail';
import { showToast } from '../utils/toasts';

/** Returns the operator's address and a function that starts an email to it. */
export function useContactEmail() {
  const { contactEmail } = getAppConfig();

  async function composeEmail() {
    try {
      await openMailApp(contactEmail);
    } catch {
      showToast(`No mail app found. Write to ${contactEmail}`);
    }
  }

  return { contactEmail, composeEmail };
}
