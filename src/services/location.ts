import type { Coordinates } from '@/domain/records';

export interface LocationFix extends Coordinates {
  /** Milliseconds since the epoch. */
  timestampMs: number;
  /** The radius of uncertainty; null when the system does not report one. */
  accuracyMeters: number | null;
}

/** The notification that Android shows while it tracks in the background. */
export interface TrackingNotification {
  title: string;
  body: string;
}

export interface Location {
  /** Shows no prompt and never rejects: null without permission, or without a fix after a few seconds. */
  getCurrentPosition(): Promise<Coordinates | null>;
  /** Call once, from the entry file: the system may launch the app without a screen only to deliver fixes. */
  setFixHandler(handler: (fixes: LocationFix[]) => Promise<void>): void;
  /** Call in the foreground. Calling it again replaces the running updates. */
  startBackgroundUpdates(notification: TrackingNotification): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}
