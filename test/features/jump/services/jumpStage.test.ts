import { getJumpStage } from '../../../../src/features/jump/services/jumpStage';

describe('getJumpStage', () => {
  it.each([
    [0, 20, 'notStarted'],
    [1, 20, 'inProgress'],
    [14, 20, 'inProgress'],
    [15, 20, 'nearGoal'],
    [18, 20, 'nearGoal'],
    [19, 20, 'lastJump'],
    [2, 3, 'lastJump'],
  ])('at %i of %i jumps returns %s', (jumpsCounted, jumpGoal, expected) => {
    expect(getJumpStage(jumpsCounted, jumpGoal)).toBe(expected);
  });
});
