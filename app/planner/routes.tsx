import type { ScreenPaths } from '@/app/navigation/stack';

export type PlannerParamList = {
  SkillSimulator: { buildId?: string } | undefined;
};

export const plannerScreens = <></>;

export const PLANNER_PATHS: ScreenPaths = {};
