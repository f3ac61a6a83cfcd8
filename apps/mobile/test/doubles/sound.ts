export const TRACK_DURATION_SEC = 60;

/** Mirrors react-native-sound's RNSound.mm and Sound.kt. Only "body_scan" is bundled. */
export function createSoundDouble(os: string) {
  const isIos = os === 'ios';
  const bundledFileName = isIos ? '/Linden.app/body_scan.m4a' : 'body_scan';
  const players = new Map();
  const state = { category: null, mixWithOthers: true };
  let lastPlayedKey;
  let hasSessionObserver = false;
  let wasPlayingBeforeInterruption = false;

  const listPlayingPlayers = () => [...players.values()].filter((player) => player.isPlaying);

  const nativeModule = {
    getDirectories: () => ({ MainBundlePath: '/Linden.app' }),
    setCategory(category, mixWithOthers) {
      Object.assign(state, { category, mixWithOthers });
    },
    async prepare(fileName, key, _options, callback) {
      await Promise.resolve();
      if (fileName !== bundledFileName) {
        callback({ code: -1, message: 'resource not found' });
        return;
      }
      players.set(key, { positionSec: 0, isPlaying: false });
      callback(null, { duration: TRACK_DURATION_SEC });
    },
    // Never calls the completion callback, which Android loses after an interruption.
    play(key) {
      lastPlayedKey = key;
      hasSessionObserver = true;
      players.get(key).isPlaying = true;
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
    state,
    countLoadedPlayers: () => players.size,
    countPlayingPlayers: () => listPlayingPlayers().length,

    advancePlayback(elapsedSec: number) {
      for (const player of listPlayingPlayers()) {
        player.positionSec += elapsedSec;
        if (player.positionSec >= TRACK_DURATION_SEC) {
          player.isPlaying = false;
          player.positionSec = isIos ? 0 : TRACK_DURATION_SEC;
        }
      }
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
