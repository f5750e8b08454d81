import { useState } from 'react';

import { BoardList } from '@/components/community/BoardList';
import { SignInPrompt } from '@/components/community/SignInPrompt';
import { TabScreen } from '@/components/navigation/TabScreen';
import { RecruitList } from '@/components/recruitment/RecruitList';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { BOARDS, type Board } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { useUserId } from '@/stores/session';

type Section = 'recruitment' | Board;

const SECTIONS: Section[] = ['recruitment', ...BOARDS];

export function CommunityScreen() {
  const userId = useUserId();
  const [selectedSection, setSelectedSection] = useState<Section>('recruitment');

  if (!userId) {
    return (
      <TabScreen title={t('common.tabs.community')}>
        <SignInPrompt />
      </TabScreen>
    );
  }

  const sectionChips = (
    <ChipRow selectedIndex={SECTIONS.indexOf(selectedSection)}>
      {SECTIONS.map((section) => (
        <Chip
          key={section}
          label={t(`community.boards.${section}`)}
          isSelected={section === selectedSection}
          onPress={() => setSelectedSection(section)}
        />
      ))}
    </ChipRow>
  );
  return (
    <TabScreen title={t('common.tabs.community')} header={sectionChips}>
      {selectedSection === 'recruitment' ? (
        <RecruitList />
      ) : (
        <BoardList key={selectedSection} board={selectedSection} />
      )}
    </TabScreen>
  );
}
