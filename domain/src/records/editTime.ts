import { clamp } from 'es-toolkit';

/** What the two clocks showed at one moment, in epoch milliseconds. */
export interface ClockSample {
  deviceTime: number;
  serverTime: number;
}

export function toServerTime(deviceTime: number, sample: ClockSample): number {
  return deviceTime + sample.serverTime - sample.deviceTime;
}

/**
 * Converts the device time of an edit to server time. The phone's clock may have been changed
 * before or after the edit, so the first sample that puts the edit between `sampleBefore` and
 * `serverNow` is used.
 */
export function resolveEditTime(
  deviceTime: number,
  sampleBefore: ClockSample | null,
  latestSample: ClockSample,
  serverNow: number,
): number {
  const earliestTime = Math.min(sampleBefore?.serverTime ?? 0, serverNow);
  const estimates = [sampleBefore ?? latestSample, latestSample].map((sample) =>
    toServerTime(deviceTime, sample),
  );
  return (
    estimates.find((time) => earliestTime <= time && time <= serverNow) ??
    clamp(toServerTime(deviceTime, latestSample), earliestTime, serverNow)
  );
}
