export const TRACK_DURATION_SEC = 60;

/** Mirrors react-native-sound's RNSound.mm and Sound.kt. Every file is bundled but "missing". */
export function createSoundDouble(os: string) {
  const isIos = os === 'ios';
  const fileNamePattern = isIos ? /^\/Linden\.app\/\w+\.m4a$/ : /^\w+$/;
  const players = new Map();
  const state = { category: null, mixWithOthers: !isIos, isSessionActive: false };
  let lastPlayedKey;
  let hasSessionObserver = false;
  let isOtherAudioPlaying = true;
  let wasPlayingBeforeInterruption = false;

  const listPlayingPlayers = () => [...players.values()].filter((player) => player.isPlaying);

  const nativeModule = {
    getDirectories: () => ({ MainBundlePath: '/Linden.app' }),
    setCategory(category, mixWithOthers) {
      // iOS rejects the Bluetooth option that the library adds when it mixes.
      if (!isIos || !mixWithOthers) Object.assign(state, { category, mixWithOthers });
    },
    setActive(isSessionActive) {
      state.isSessionActive = isSessionActive;
      if (!isSessionActive) for (const player of players.values()) player.isPlaying = false;
    },
    async prepare(fileName, key, _options, callback) {
      await Promise.resolve();
      if (!fileNamePattern.test(fileName) || fileName.includes('missing')) {
        callback({ code: -1, message: 'resource not found' });
        return;
      }
      players.set(key, { positionSec: 0, isPlaying: false, speed: 1 });
      callback(null, { duration: TRACK_DURATION_SEC });
    },
    play(key, onCompletion) {
      lastPlayedKey = key;
      hasSessionObserver = true;
      state.isSessionActive = isIos;
      isOtherAudioPlaying &&= state.mixWithOthers;
      Object.assign(players.get(key), { isPlaying: true, onCompletion });
    },
    setSpeed(key, speed) {
      players.get(key).speed = speed;
    },
    setCurrentTime(key, positionSec) {
      players.get(key).positionSec = positionSec;
    },
    async getCurrentTime(key, callback) {
      await Promise.resolve();
      const player = players.get(key);
      callback(player?.positionSec ?? -1, player?.isPlaying ?? false);
    },
    release(key) {
      if (players.delete(key)) hasSessionObserver = false;
    },
  };

  return {
    nativeModule,
    /** Mirrors LindenAudioSession.m. */
    audioSessionModule: {
      async setMixablePlayback() {
        Object.assign(state, { category: 'Playback', mixWithOthers: true });
      },
    },
    state,
    isOtherAudioPlaying: () => isOtherAudioPlaying,
    countLoadedPlayers: () => players.size,
    countPlayingPlayers: () => listPlayingPlayers().length,

    advancePlayback(elapsedSec: number) {
      for (const player of listPlayingPlayers()) {
        player.positionSec += elapsedSec * player.speed;
        if (player.positionSec >= TRACK_DURATION_SEC) {
          player.isPlaying = false;
          player.positionSec = isIos ? 0 : TRACK_DURATION_SEC;
          player.onCompletion?.(true);
        }
      }
    },
    /** Android loses them when it resumes a player by itself. */
    dropCompletionCallbacks() {
      for (const player of players.values()) player.onCompletion = null;
    },
    beginInterruption() {
      wasPlayingBeforeInterruption = listPlayingPlayers().length > 0;
      for (const player of listPlayingPlayers()) player.isPlaying = false;
    },
    endInterruption() {
      const player = players.get(lastPlayedKey);
      const shouldResume = isIos ? hasSessionObserver : wasPlayingBeforeInterruption;
      if (player && shouldResume) player.isPlaying = true;
    },
  };
}
