import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import { MyRecruitsScreen } from '@/app/recruitment/MyRecruitsScreen';
import { RecruitDetailScreen } from '@/app/recruitment/RecruitDetailScreen';
import { RecruitEditorScreen } from '@/app/recruitment/RecruitEditorScreen';
import { renderMemberLayout } from '@/components/community/MemberGate';
import { UUID_PATTERN } from '@/lib/linkParameters';

export type RecruitmentParamList = {
  RecruitDetail: { recruitId: string };
  RecruitEditor: undefined;
  MyRecruits: undefined;
};

export const recruitmentScreens = (
  <>
    <Stack.Screen
      name="RecruitDetail"
      component={RecruitDetailScreen}
      getId={({ params }) => params.recruitId}
    />
    <Stack.Screen
      name="RecruitEditor"
      component={RecruitEditorScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="MyRecruits" component={MyRecruitsScreen} layout={renderMemberLayout} />
  </>
);

export const RECRUITMENT_PATHS: ScreenPaths = {
  RecruitDetail: `recruits/:recruitId${UUID_PATTERN}`,
  RecruitEditor: 'recruits/new',
  MyRecruits: 'recruits/mine',
};
