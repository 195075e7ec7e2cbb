import { type Scene, scorePairs } from '../../../tools/photo/scorePairs';

const VECTORS = new Map([
  ['sink/00.jpg', [1, 0]],
  ['sink/01.jpg', [4, 3]],
  ['sink/02.jpg', [3, 4]],
  ['shelf/00.jpg', [0, 1]],
]);

function buildScene(sceneId: string, overrides: Partial<Scene> = {}): Scene {
  return {
    scene_id: sceneId,
    files: [...VECTORS.keys()].filter(file => file.startsWith(sceneId)),
    overlapping_scene_ids: [],
    ...overrides,
  };
}

describe('scorePairs', () => {
  it('scores a reference against each of its retakes', () => {
    const { retakes } = scorePairs([buildScene('sink')], VECTORS);

    expect(retakes).toEqual([0.8, 0.6]);
  });

  it('scores each pair of photos of different scenes once', () => {
    const scenes = [buildScene('sink'), buildScene('shelf')];

    expect(scorePairs(scenes, VECTORS).otherScenes).toEqual([0, 0.6, 0.8]);
  });

  it.each([
    ['first', ['shelf'], []],
    ['second', [], ['sink']],
  ])(
    'skips two scenes if the %s lists the other as overlapping',
    (_position, sinkOverlaps, shelfOverlaps) => {
      const scenes = [
        buildScene('sink', { overlapping_scene_ids: sinkOverlaps }),
        buildScene('shelf', { overlapping_scene_ids: shelfOverlaps }),
      ];

      expect(scorePairs(scenes, VECTORS).otherScenes).toEqual([]);
    },
  );

  it('names a listed file that does not exist', () => {
    const scenes = [
      buildScene('sink', { files: ['sink/00.jpg', 'sink/09.jpg'] }),
    ];

    expect(() => scorePairs(scenes, VECTORS)).toThrow('sink/09.jpg');
  });
});
