import { ItemTile } from '@/components/ui/ItemTile';
import { DEFAULT_JOB_ICON, FIRST_CLASS_TONES, JOB_ICONS } from '@/constants/jobs';
import type { SkillTree } from '@/lib/catalog/types';

/** An imported job without its own glyph takes that of its first class. */
export function JobTile({ tree, size }: { tree: SkillTree | undefined; size?: number }) {
  const firstClass = tree?.tiers[0]?.name ?? '';
  const icon = JOB_ICONS[tree?.name ?? ''] ?? JOB_ICONS[firstClass] ?? DEFAULT_JOB_ICON;
  return <ItemTile icon={icon} category={FIRST_CLASS_TONES[firstClass] ?? 'armor'} size={size} />;
}
