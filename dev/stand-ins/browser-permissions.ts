import type { PermissionName, Permissions, PermissionStatus } from '@/services/permissions';

const BROWSER_NAMES = {
  location: 'geolocation',
  backgroundLocation: 'geolocation',
  camera: 'camera',
  microphone: 'microphone',
} as const;

const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

/** A headless browser may leave its prompt unanswered, which counts as a refusal. */
const PROMPT_TIMEOUT_MS = navigator.webdriver ? 500 : 30_000;

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  return STATUS_BY_STATE[(await navigator.permissions.query({ name: BROWSER_NAMES[name] })).state];
}

/** A browser prompts when a capability is first used. */
async function showPrompt(name: PermissionName): Promise<void> {
  if (BROWSER_NAMES[name] === 'geolocation') {
    await new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: 0 }));
    return;
  }
  const stream = await navigator.mediaDevices.getUserMedia({ video: name === 'camera', audio: name === 'microphone' });
  stream.getTracks().forEach((track) => track.stop());
}

export const browserPermissions: Permissions = {
  checkPermission,
  async requestPermission(name) {
    if ((await checkPermission(name)) === 'denied') {
      const timeout = new Promise((resolve) => setTimeout(resolve, PROMPT_TIMEOUT_MS));
      await Promise.race([showPrompt(name).catch(() => undefined), timeout]);
    }
    return checkPermission(name);
  },
  async openSettings() {
    window.alert('On a phone this opens the system settings. Here, use the site settings in the address bar.');
  },
};
