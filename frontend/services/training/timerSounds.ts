import type { CueSound } from '@onetwo/domain/training/timerCues';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import bellEnd from '../../assets/sounds/bell_end.wav';
import bellFinish from '../../assets/sounds/bell_finish.wav';
import bellStart from '../../assets/sounds/bell_start.wav';
import clapper from '../../assets/sounds/clapper.wav';
import countdown from '../../assets/sounds/countdown.wav';
import { playHaptic } from '../../lib/haptics';
import { logError } from '../../lib/logError';

const HAPTICS = {
  countdown: 'light',
  start: 'heavy',
  warning: 'warning',
  end: 'heavy',
  finish: 'success',
} as const;

// The players outlive the timer screen, because the finish bell rings while the editor opens.
let players: Record<CueSound, AudioPlayer> | undefined;

/** Loads the sounds, and makes them play in silent mode and over the user's music. */
export async function prepareTimerSounds(): Promise<void> {
  players ??= {
    countdown: createAudioPlayer(countdown),
    start: createAudioPlayer(bellStart),
    warning: createAudioPlayer(clapper),
    end: createAudioPlayer(bellEnd),
    finish: createAudioPlayer(bellFinish),
  };
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
}

export function playTimerCue(sound: CueSound): void {
  playHaptic(HAPTICS[sound]);
  const player = players?.[sound];
  // A player stays at the end of its sound after playing it.
  player
    ?.seekTo(0)
    .then(() => player.play())
    .catch((error) => logError(`Playing the ${sound} sound failed`, error));
}
