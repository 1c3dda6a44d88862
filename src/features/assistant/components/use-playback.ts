import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useServices } from '@/services/services';

/** One voice message plays at a time. */
const usePlayingStore = create<{ uri: string | null }>(() => ({ uri: null }));

export function stopPlayback(): void {
  usePlayingStore.setState({ uri: null });
}

/** `positionMs` is null while the file is not playing. */
export function usePlayback(uri: string | undefined): { positionMs: number | null; togglePlayback(): void } {
  const { audio } = useServices();
  const isPlaying = usePlayingStore((state) => state.uri === uri);
  const [positionMs, setPositionMs] = useState(0);

  useEffect(() => {
    if (!isPlaying || uri === undefined) return;
    const playback = audio.startPlayback(uri, { onProgress: setPositionMs, onEnd: stopPlayback });
    return () => {
      playback.stop();
      if (usePlayingStore.getState().uri === uri) stopPlayback();
    };
  }, [audio, isPlaying, uri]);

  function togglePlayback(): void {
    setPositionMs(0);
    usePlayingStore.setState({ uri: isPlaying ? null : (uri ?? null) });
  }

  return { positionMs: isPlaying ? positionMs : null, togglePlayback };
}
