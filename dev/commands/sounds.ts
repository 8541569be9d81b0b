// Synthesizes the round timer's sounds: `npm run sounds`.
import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const OUTPUT_DIRECTORY = 'frontend/assets/sounds';
const SAMPLE_RATE = 16_000;
const ATTACK_SEC = 0.001;
const FADE_OUT_SEC = 0.05;
const PEAK_AMPLITUDE = 0.95 * 2 ** 15;

/** A sine wave that decays exponentially. */
type Overtone = [frequencyHz: number, amplitude: number, decaySec: number];

// A gong's overtones are inharmonic, and its pairs a few hertz apart make the ring waver.
const BELL: Overtone[] = [
  [830, 0.7, 0.7],
  [834, 0.4, 0.65],
  [1910, 1, 0.5],
  [1917, 0.5, 0.45],
  [3290, 0.6, 0.25],
  [4870, 0.35, 0.12],
  [6620, 0.2, 0.05],
];
const WOOD_BLOCK: Overtone[] = [
  [640, 0.6, 0.03],
  [1180, 1, 0.025],
  [2090, 0.8, 0.015],
  [3370, 0.5, 0.008],
];
const BEEP: Overtone[] = [
  [880, 1, 0.09],
  [1760, 0.2, 0.05],
];

const SOUNDS = {
  bell_start: { overtones: BELL, strikeTimesSec: [0], durationSec: 1.6 },
  bell_end: { overtones: BELL, strikeTimesSec: [0, 0.24, 0.48], durationSec: 2 },
  bell_finish: {
    overtones: BELL,
    strikeTimesSec: [0, 0.16, 0.32, 0.48, 0.64, 0.8, 1.2],
    durationSec: 2.8,
  },
  clapper: { overtones: WOOD_BLOCK, strikeTimesSec: [0, 0.17, 0.34], durationSec: 0.55 },
  countdown: { overtones: BEEP, strikeTimesSec: [0], durationSec: 0.25 },
};

function sampleStrike(overtones: Overtone[], timeSec: number): number {
  if (timeSec < 0) return 0;
  const value = overtones.reduce(
    (total, [frequencyHz, amplitude, decaySec]) =>
      total +
      amplitude * Math.exp(-timeSec / decaySec) * Math.sin(2 * Math.PI * frequencyHz * timeSec),
    0,
  );
  return value * Math.min(1, timeSec / ATTACK_SEC);
}

function synthesizeSound({
  overtones,
  strikeTimesSec,
  durationSec,
}: typeof SOUNDS.bell_start): number[] {
  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    const value = strikeTimesSec.reduce(
      (total, strikeSec) => total + sampleStrike(overtones, timeSec - strikeSec),
      0,
    );
    // Soft clipping makes the sound louder at the same peak, to carry over a gym's music.
    return Math.tanh(value / 2) * Math.min(1, (durationSec - timeSec) / FADE_OUT_SEC);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', synthesizeSound(sound));
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, file.toBuffer());
}
