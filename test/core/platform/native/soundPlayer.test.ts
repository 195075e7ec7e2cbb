import type * as SoundPlayerModule from '../../../../src/core/platform/native/soundPlayer';
import {
  createEmitterMethods,
  type PlatformName,
  PLATFORMS,
  resetNativeRuntime,
} from './resetNativeRuntime';
import { runUntilTimeout } from './runUntilTimeout';

type NativeCallback = (...values: unknown[]) => void;

function setUpSoundPlayer(platform: PlatformName) {
  const nativePlayers = new Map<
    number,
    { source: string; isPlaying: boolean; isLooping: boolean }
  >();
  const updatePlayer = (key: number, changes: object) =>
    Object.assign(nativePlayers.get(key)!, changes);
  const nativeModule = {
    ...createEmitterMethods(),
    getDirectories: () => ({ MainBundlePath: '/JumpWake.app' }),
    setCategory: jest.fn(),
    prepare: jest.fn(
      (
        source: string,
        key: number,
        _options: object,
        callback: NativeCallback,
      ) => {
        if (source.includes('missing')) {
          setImmediate(callback, { code: -1, message: 'resource not found' });
        } else {
          nativePlayers.set(key, {
            source,
            isPlaying: false,
            isLooping: false,
          });
          setImmediate(callback, null, { duration: 20 });
        }
      },
    ),
    setLooping: (key: number, isLooping: boolean) =>
      updatePlayer(key, { isLooping }),
    setNumberOfLoops: (key: number, loopCount: number) =>
      updatePlayer(key, { isLooping: loopCount < 0 }),
    play: (key: number) => updatePlayer(key, { isPlaying: true }),
    release: (key: number) => nativePlayers.delete(key),
    getCurrentTime: (key: number, callback: NativeCallback) =>
      setImmediate(callback, 1.5, nativePlayers.get(key)?.isPlaying),
  };
  resetNativeRuntime(platform, { RNSound: nativeModule });
  const {
    createSoundPlayer,
  }: typeof SoundPlayerModule = require('../../../../src/core/platform/native/soundPlayer');

  return {
    player: createSoundPlayer(),
    createSoundPlayer,
    nativeModule,
    getNativePlayers: () => [...nativePlayers.values()],
  };
}

it.each([
  ['ios', '/JumpWake.app/sunrise.wav'],
  ['android', 'sunrise'],
] as const)('loops the bundled file on %s', async (platform, source) => {
  const { player, getNativePlayers } = setUpSoundPlayer(platform);

  await player.play('sunrise.wav');

  expect(getNativePlayers()).toEqual([
    { source, isPlaying: true, isLooping: true },
  ]);
});

it.each([
  ['ios', 'Playback', false],
  ['android', 'Alarm', true],
] as const)(
  'on %s sets the %s category before loading',
  async (platform, category, mixWithOthers) => {
    const { player, nativeModule } = setUpSoundPlayer(platform);
    const { setCategory, prepare } = nativeModule;

    await player.play('sunrise.wav');

    expect(setCategory).toHaveBeenCalledWith(category, mixWithOthers);
    expect(setCategory.mock.invocationCallOrder[0]).toBeLessThan(
      prepare.mock.invocationCallOrder[0],
    );
  },
);

describe.each(PLATFORMS)('the sound player on %s', platform => {
  const playingTwinBell = {
    source: expect.stringContaining('twin_bell'),
    isPlaying: true,
  };

  it('releases the native player on stop', async () => {
    const { player, getNativePlayers } = setUpSoundPlayer(platform);
    await player.play('sunrise.wav');

    player.stop();

    expect(getNativePlayers()).toEqual([]);
  });

  it('cancels a sound that is still loading', async () => {
    const { player, getNativePlayers } = setUpSoundPlayer(platform);
    const playPromise = player.play('sunrise.wav');

    player.stop();
    await playPromise;

    expect(getNativePlayers()).toEqual([]);
  });

  it('replaces the sound that is playing', async () => {
    const { player, getNativePlayers } = setUpSoundPlayer(platform);
    await player.play('sunrise.wav');

    await player.play('twin_bell.wav');

    expect(getNativePlayers()).toMatchObject([playingTwinBell]);
  });

  it('plays only the last of overlapping requests', async () => {
    const { player, getNativePlayers } = setUpSoundPlayer(platform);

    await Promise.all([
      player.play('sunrise.wav'),
      player.play('twin_bell.wav'),
    ]);

    expect(getNativePlayers()).toMatchObject([playingTwinBell]);
  });

  it('keeps playing when another player of the same file stops', async () => {
    const { player, createSoundPlayer } = setUpSoundPlayer(platform);
    const otherPlayer = createSoundPlayer();
    await Promise.all([
      player.play('twin_bell.wav'),
      otherPlayer.play('twin_bell.wav'),
    ]);

    otherPlayer.stop();

    expect(await player.getPlayingFileName()).toBe('twin_bell.wav');
  });

  it('rejects with the name of a file that fails to load', async () => {
    const { player } = setUpSoundPlayer(platform);

    await expect(player.play('missing.wav')).rejects.toThrow('missing.wav');
  });

  it('rejects when the library never reports the end of loading', async () => {
    const { player, nativeModule } = setUpSoundPlayer(platform);
    nativeModule.prepare.mockImplementation(() => {});

    const result = runUntilTimeout(() => player.play('sunrise.wav'));

    await expect(result).rejects.toThrow('timed out');
  });

  it('reports no file before playing', async () => {
    const { player } = setUpSoundPlayer(platform);

    expect(await player.getPlayingFileName()).toBeNull();
  });

  it('reports no file after the system interrupts playback', async () => {
    const { player, getNativePlayers } = setUpSoundPlayer(platform);
    await player.play('sunrise.wav');

    getNativePlayers()[0].isPlaying = false;

    expect(await player.getPlayingFileName()).toBeNull();
  });

  it('reports no file when it is stopped during the query', async () => {
    const { player } = setUpSoundPlayer(platform);
    await player.play('sunrise.wav');

    const fileNamePromise = player.getPlayingFileName();
    player.stop();

    expect(await fileNamePromise).toBeNull();
  });
});
