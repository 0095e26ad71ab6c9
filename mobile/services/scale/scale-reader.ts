import { createFrameDecoder, createProtocolDetector } from '../../domain/scale/decoder';
import { getPollCommand } from '../../domain/scale/protocols';
import { createStabilityFilter, STABILITY_WINDOW_MILLISECONDS } from '../../domain/scale/stability';
import type { ProtocolId, ScaleReading, ScaleTarget } from '../../domain/scale/types';

// A&D requires at least 500 ms between commands.
const POLL_INTERVAL_MILLISECONDS = 500;

export interface ScaleReaderOptions {
  getTime(): number;
  write(bytes: Uint8Array): void;
  onReading(reading: ScaleReading): void;
  onProtocolDetected(protocol: ProtocolId): void;
}

export interface ScaleReader {
  receive(bytes: Uint8Array): void;
  stop(): void;
}

/** Turns one connection's bytes into readings, and polls a scale that does not stream. */
export function startScaleReader(target: ScaleTarget, options: ScaleReaderOptions): ScaleReader {
  const decode = target.protocol && createFrameDecoder(target.protocol);
  const detectProtocol = createProtocolDetector();
  const toReading = createStabilityFilter(target.unit);
  const pollCommand = getPollCommand(target.protocol);
  let frameCountSincePoll = 0;
  let lastReadingKey = '';
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  // A streaming scale repeats itself many times a second; only changes reach the store.
  function publishReading(reading: ScaleReading): void {
    const key = JSON.stringify(reading);
    if (key !== lastReadingKey) options.onReading(reading);
    lastReadingKey = key;
  }

  const pollTimer = setInterval(() => {
    // One frame per interval is the reply to the previous poll; more means that the scale streams.
    if (pollCommand && frameCountSincePoll <= 1) {
      options.write(Uint8Array.from(pollCommand, (character) => character.charCodeAt(0)));
    }
    frameCountSincePoll = 0;
  }, POLL_INTERVAL_MILLISECONDS);

  return {
    receive(bytes) {
      if (!decode) {
        const protocol = detectProtocol(bytes);
        if (protocol) options.onProtocolDetected(protocol);
        return;
      }
      for (const frame of decode(bytes)) {
        frameCountSincePoll += 1;
        clearTimeout(staleTimer);
        staleTimer = setTimeout(
          () => publishReading({ status: 'stale' }),
          STABILITY_WINDOW_MILLISECONDS,
        );
        publishReading(toReading(frame, options.getTime()));
      }
    },
    stop() {
      clearInterval(pollTimer);
      clearTimeout(staleTimer);
      publishReading({ status: 'stale' });
    },
  };
}
