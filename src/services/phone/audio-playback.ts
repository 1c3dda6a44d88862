import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Playback, PlaybackListeners } from '../audio';

const PROGRESS_INTERVAL_MS = 100;

export function startPlayback(uri: string, listeners: PlaybackListeners): Playback {
  const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS });
  let isStopped = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish || status.error) endPlayback();
    else listeners.onProgress(status.currentTime * 1000);
  });

  function stopPlayer(): void {
    if (isStopped) return;
    isStopped = true;
    subscription.remove();
    player.pause();
    player.remove();
  }

  function endPlayback(): void {
    if (isStopped) return;
    stopPlayer();
    listeners.onEnd();
  }

  setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true })
    .then(() => {
      if (!isStopped) player.play();
    })
    .catch(endPlayback);

  return { stop: stopPlayer };
}
