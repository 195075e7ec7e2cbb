const NEAR_GOAL_RATIO = 0.75;

type JumpStage = 'notStarted' | 'inProgress' | 'nearGoal' | 'lastJump';

export function getJumpStage(
  jumpsCounted: number,
  jumpGoal: number,
): JumpStage {
  if (jumpsCounted === 0) {
    return 'notStarted';
  }
  if (jumpGoal - jumpsCounted <= 1) {
    return 'lastJump';
  }
  return jumpsCounted / jumpGoal >= NEAR_GOAL_RATIO ? 'nearGoal' : 'inProgress';
}
