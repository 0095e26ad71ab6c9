"""Writes the phone's feedback sounds to mobile/assets/sounds/."""

import math
import struct
import wave
from pathlib import Path

SAMPLE_RATE = 22_050
FADE_SECONDS = 0.008
OUTPUT_DIRECTORY = Path(__file__).parents[2] / "mobile" / "assets" / "sounds"

# (frequency in Hz, duration in seconds); a frequency of 0 is a pause. The rhythms differ as well
# as the pitches, so the sounds stay distinct beside machinery.
SOUNDS = {
    "identified": [(1760, 0.07)],
    "saved": [(1319, 0.08), (1976, 0.16)],
    "confirmation": [(988, 0.09), (0, 0.05), (988, 0.09), (0, 0.05), (988, 0.09)],
    "refused": [(494, 0.18), (0, 0.03), (370, 0.34)],
}


def synthesize_tone(frequency: int, duration: float) -> bytes:
    samples = []
    for index in range(int(duration * SAMPLE_RATE)):
        time = index / SAMPLE_RATE
        phase = 2 * math.pi * frequency * time
        envelope = min(1, time / FADE_SECONDS, (duration - time) / FADE_SECONDS)
        # The third harmonic keeps low tones audible on a phone's speaker.
        samples.append(round(32_000 * envelope * (math.sin(phase) + math.sin(3 * phase) / 3)))
    return struct.pack(f"<{len(samples)}h", *samples)


def write_sounds() -> None:
    for name, tones in SOUNDS.items():
        with wave.open(str(OUTPUT_DIRECTORY / f"{name}.wav"), "wb") as output:
            output.setnchannels(1)
            output.setsampwidth(2)
            output.setframerate(SAMPLE_RATE)
            output.writeframes(b"".join(synthesize_tone(*tone) for tone in tones))


if __name__ == "__main__":
    write_sounds()
