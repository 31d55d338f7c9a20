import { FUNCTIONS_REGION } from '@sopan/domain/region';
import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { getStorage } from 'firebase-admin/storage';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createCloudFileStore } from './adapters/cloudFileStore';
import { createFcmPushSender } from './adapters/fcmPushSender';
import { requireSetting } from './adapters/settings';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createFunctions } from './createFunctions';

const hashKey = defineSecret('HASH_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of e-mail, such as "Sopan <no-reply@example.edu>"',
});

initializeApp();

module.exports = createFunctions(
  {
    mailer: createSmtpMailer(() => ({
      url: requireSetting(smtpUrl),
      fromAddress: requireSetting(mailFrom),
    })),
    fileStore: createCloudFileStore(() => getStorage().bucket()),
    pushSender: createFcmPushSender(getMessaging()),
    getNow: Date.now,
    getHashKey: () => requireSetting(hashKey),
  },
  { region: FUNCTIONS_REGION, secrets: [hashKey, smtpUrl] },
);
