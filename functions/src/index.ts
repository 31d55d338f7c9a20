import { FUNCTIONS_REGION } from '@sopan/domain/region';
import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { getStorage } from 'firebase-admin/storage';
import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';

import { createApnsPushSender } from './adapters/apnsPushSender';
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

const apnsKey = defineSecret('APNS_KEY');
const apnsKeyId = defineString('APNS_KEY_ID', { description: 'The id of the APNs key' });
const apnsTeamId = defineString('APNS_TEAM_ID', { description: 'The Apple developer team id' });
const apnsTopic = defineString('APNS_TOPIC', { description: 'The bundle id of the iOS app' });
const isApnsProduction = defineBoolean('APNS_PRODUCTION', {
  description: 'True for App Store and TestFlight builds, false for development builds',
  default: true,
});

initializeApp();

const pushSenderByPlatform = {
  android: createFcmPushSender(getMessaging()),
  ios: createApnsPushSender(() => ({
    topic: requireSetting(apnsTopic),
    providerOptions: {
      production: isApnsProduction.value(),
      token: {
        key: Buffer.from(requireSetting(apnsKey)),
        keyId: requireSetting(apnsKeyId),
        teamId: requireSetting(apnsTeamId),
      },
    },
  })),
};

module.exports = createFunctions(
  {
    mailer: createSmtpMailer(() => ({
      url: requireSetting(smtpUrl),
      fromAddress: requireSetting(mailFrom),
    })),
    fileStore: createCloudFileStore(() => getStorage().bucket()),
    pushSender: { sendPush: (message) => pushSenderByPlatform[message.platform].sendPush(message) },
    getNow: Date.now,
    getHashKey: () => requireSetting(hashKey),
  },
  { region: FUNCTIONS_REGION, secrets: [hashKey, smtpUrl, apnsKey] },
);
