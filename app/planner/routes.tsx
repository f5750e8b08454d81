import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import { SavedBuildsScreen } from '@/app/planner/SavedBuildsScreen';
import { SkillSimulatorScreen } from '@/app/planner/SkillSimulatorScreen';

export type PlannerParamList = {
  SkillSimulator: { buildId?: string } | undefined;
  SavedBuilds: undefined;
};

export const plannerScreens = (
  <>
    <Stack.Screen name="SkillSimulator" component={SkillSimulatorScreen} />
    <Stack.Screen name="SavedBuilds" component={SavedBuildsScreen} />
  </>
);

export const PLANNER_PATHS: ScreenPaths = {
  SkillSimulator: 'skill-simulator',
  SavedBuilds: 'skill-builds',
};
