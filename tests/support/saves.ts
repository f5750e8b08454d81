import { putLocalSave } from '@/lib/saves/localSaves';
import type { SkillBuildContent } from '@/lib/saves/saveKinds';
import { GUEST_OWNER_ID } from '@/lib/saves/saveStorage';

export function createBuildContent(overrides: Partial<SkillBuildContent> = {}): SkillBuildContent {
  const levels = { baseLevel: 99, jobLevel: 50, firstJobLevel: 50 };
  const skills = [{ skillId: 5, level: 10 }];
  return { name: 'Spear knight', job: 'Knight', ...levels, skills, ...overrides };
}

export function storeBuild(overrides: Partial<SkillBuildContent> = {}, ownerId = GUEST_OWNER_ID) {
  return putLocalSave({ ownerId, kind: 'skillBuild' }, createBuildContent(overrides));
}
