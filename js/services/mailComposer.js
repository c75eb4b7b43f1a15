import {composeAsync, isAvailableAsync} from 'expo-mail-composer';

export const mailComposer = {
  isAvailable: () => isAvailableAsync(),
  /** Resolves when the composer closes. Android reports "sent" for every outcome, so no status is returned. */
  async composeMail({subject, body, attachmentUri}) {
    await composeAsync({subject, body, attachments: [attachmentUri]});
  },
};
