import { useEffect, useEffectEvent } from 'react';
import type { StreamTopic } from '@/services/stream/live-stream';
import { useConnectionStore } from '@/stores/connection-store';
import { useIsForeground } from './useIsForeground';
import { useRuntime } from './useRuntime';

const POLL_INTERVAL_MS = 30_000;

/** Calls `onChange` when the rows of `topic` may have changed or, without the stream, periodically. */
export function useStreamTopic(topic: StreamTopic, onChange: () => void): void {
  const { stream } = useRuntime();
  const isForeground = useIsForeground();
  const isStreamConnected = useConnectionStore((state) => state.isStreamConnected);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => stream.subscribeToTopic(topic, () => handleChange()), [stream, topic]);

  useEffect(() => {
    if (isStreamConnected || !isForeground) {
      return;
    }
    const timer = setInterval(() => handleChange(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isStreamConnected, isForeground]);
}
