import type { ScreenPaths } from '@/app/navigation/stack';

export type RecruitmentParamList = {
  RecruitDetail: { recruitId: string };
};

export const recruitmentScreens = <></>;

export const RECRUITMENT_PATHS: ScreenPaths = {};
