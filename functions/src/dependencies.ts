export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that users' text can never become markup. */
  text: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}

export interface FileStore {
  writeFile: (path: string, content: Buffer, contentType: string) => Promise<void>;
  readFile: (path: string) => Promise<Buffer>;
  /** Succeeds when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Returns a URL that serves the file without sign-in until `expiresAt` (epoch milliseconds). */
  createDownloadUrl: (path: string, expiresAt: number) => Promise<string>;
}

export interface PushMessage {
  platform: 'android' | 'ios';
  token: string;
  title: string;
  data: Record<string, string>;
}

export interface PushSender {
  /** Rejects on any failure other than an invalid token. */
  sendPush: (message: PushMessage) => Promise<'sent' | 'invalidToken'>;
}

/** What an entry point hands to the functions. */
export interface Dependencies {
  mailer: Mailer;
  fileStore: FileStore;
  pushSender: PushSender;
  /** Epoch milliseconds. */
  getNow: () => number;
  /** The HMAC key for sign-in codes and feedback respondents. */
  getHashKey: () => string;
}
