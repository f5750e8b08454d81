/** What the user reads about jobs, builds and refusals, in their language. */

import { planner } from '@/constants/locales/en/planner';
import type { SkillTree } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import type { BuildRefusal } from '@/lib/planner/buildActions';
import type { SkillRequirement } from '@/lib/planner/prerequisites';
import type { ShareCodeRefusal } from '@/lib/planner/shareCode';
import type { SkillBuildContent } from '@/lib/saves/saveKinds';

function hasTranslation(name: string): name is keyof typeof planner.jobs {
  return name in planner.jobs;
}

/** A job that only an imported catalog has keeps the catalog's name. */
export function formatJobName(name: string): string {
  return hasTranslation(name) ? t(`planner.jobs.${name}`) : name;
}

export function formatRequirements(requirements: SkillRequirement[]): string {
  return requirements.map(({ skill, level }) => `${skill.name} ${level}`).join(', ');
}

export function formatBuildSummary(tree: SkillTree | undefined, build: SkillBuildContent): string {
  return t('planner.buildSummary', {
    job: formatJobName(tree?.name ?? build.job),
    baseLevel: build.baseLevel,
    jobLevel: build.jobLevel,
    count: build.skills.length,
  });
}

function getRefusalValues(
  refusal: BuildRefusal | ShareCodeRefusal,
): Record<string, string | number> {
  switch (refusal.code) {
    case 'levelOutOfRange':
      return { field: t(`planner.levels.${refusal.field}`), ...refusal.range };
    case 'unknownSkill':
      return { skillId: refusal.skillId };
    case 'unknownJob':
      return { job: refusal.job };
    case 'aboveMaxLevel':
    case 'notLearned':
      return { skill: refusal.skill.name, maxLevel: refusal.skill.maxLevel };
    case 'missingPrerequisites':
      return { skill: refusal.skill.name, requirements: formatRequirements(refusal.missing) };
    case 'requiredByDependents':
      return {
        skill: refusal.skill.name,
        level: refusal.level,
        dependents: refusal.dependents.map(({ name }) => name).join(', '),
        count: refusal.dependents.length,
      };
    case 'notEnoughPoints':
      return { skill: refusal.skill.name, count: refusal.missingPoints };
    case 'excessPoints':
      return { count: refusal.excessPoints };
    case 'levelBelowSpentPoints':
      return { level: refusal.level, count: refusal.excessPoints };
    default:
      return {};
  }
}

export function formatRefusal(refusal: BuildRefusal | ShareCodeRefusal): string {
  return t(`planner.refusals.${refusal.code}`, getRefusalValues(refusal));
}
