import { type ClockSample, resolveEditTime, toServerTime } from '@sopan/domain/records/editTime';
import { MAX_CLOCK_SKEW_MS } from '@sopan/domain/records/limits';
import type { QueuedEdit } from '@sopan/domain/records/queueTypes';

import type { KeyValueStorage } from '../deviceServices';

const SAMPLE_KEY = 'sopan.clockSample.v1';
const MAX_SAMPLE_AGE_MS = 10 * 60_000;

/** Estimates the server's time, because edits are ordered by it and a phone's clock can be wrong. */
export class ServerClock {
  sample: ClockSample | null = null;
  private isSampleTrusted = false;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly getDeviceTime: () => number,
  ) {}

  async load(): Promise<void> {
    try {
      this.sample = JSON.parse((await this.storage.getItem(SAMPLE_KEY)) ?? 'null');
    } catch (error) {
      console.warn(`key=${SAMPLE_KEY} could not be read`, error);
    }
  }

  /** For the moments when the phone's clock may have been changed. */
  invalidate(): void {
    this.isSampleTrusted = false;
  }

  /** Takes a new sample unless the last one is recent. Keeps the last one when the request fails. */
  async refresh(fetchServerTime: () => Promise<number>): Promise<void> {
    const ageMs = this.getDeviceTime() - (this.sample?.deviceTime ?? 0);
    if (this.isSampleTrusted && ageMs >= 0 && ageMs < MAX_SAMPLE_AGE_MS) return;
    const serverTime = await fetchServerTime().catch(() => null);
    if (serverTime === null) return;
    // Paired with the time of the reply, so that an estimate is never ahead of the server.
    this.sample = { serverTime, deviceTime: this.getDeviceTime() };
    this.isSampleTrusted = true;
    await this.storage
      .setItem(SAMPLE_KEY, JSON.stringify(this.sample))
      .catch((error: unknown) => console.warn(`key=${SAMPLE_KEY} could not be saved`, error));
  }

  /** Without any sample, the device's time is returned unchanged. */
  getEditTime({ deviceTime, clockSample, editedAt }: QueuedEdit): number {
    if (!this.sample) return deviceTime;
    const serverNow = toServerTime(this.getDeviceTime(), this.sample);
    // The rules deny a time in the future, so such a time was never stored and can be replaced.
    if (editedAt !== null && editedAt <= serverNow + MAX_CLOCK_SKEW_MS) return editedAt;
    return resolveEditTime(deviceTime, clockSample, this.sample, serverNow);
  }
}
