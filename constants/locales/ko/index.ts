import { common } from './common';
import { errors } from './errors';
import { market } from './market';
import { prices } from './prices';
import { alerts } from './alerts';
import { catalog } from './catalog';
import { planner } from './planner';
import { saves } from './saves';
import { outfits } from './outfits';
import { community } from './community';
import { recruitment } from './recruitment';
import { moderation } from './moderation';
import { account } from './account';

export const ko = {
  common,
  errors,
  market,
  prices,
  alerts,
  catalog,
  planner,
  saves,
  outfits,
  community,
  recruitment,
  moderation,
  account,
};
