import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../../store/index.js';
import { sharedStrengths, topIdsOf } from '../utils/compare.js';

/** One line on what lies behind a score, from the two top fives. Null until both have one. */
export function useWhy(theirTopIds) {
  const { t } = useTranslation('compatibility');
  const myTopIds = topIdsOf(useOwnProfile()?.patterns ?? []);
  if (myTopIds.length === 0 || theirTopIds.length === 0) return null;

  const nameOf = (id) => t(`patterns:${id}.name`);
  const [first, second] = sharedStrengths(myTopIds, theirTopIds).map(nameOf);
  if (second) return t('why.two', { first, second });
  if (first) return t('why.one', { first });
  return t('why.none', { mine: nameOf(myTopIds[0]), theirs: nameOf(theirTopIds[0]) });
}
