export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  /** Never throws: a phone without a haptic engine stays silent. */
  playFeedback(feedback: HapticFeedback): void;
}
