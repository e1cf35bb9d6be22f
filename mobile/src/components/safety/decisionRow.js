import { useTranslation } from 'react-i18next';
import { timeAgo } from '../../i18n/index.js';
import { ListRow } from '../ui/index.js';

const ICONS = {
  dismiss: 'checkmark-circle',
  hide: 'eye-off',
  suspend: 'pause-circle',
  unsuspend: 'play-circle',
};

export function DecisionRow({ item }) {
  const { t } = useTranslation('safety');
  const nameOf = (name) => name ?? t('common:formerMember');
  const facts = [
    t(`targets.${item.targetType}`),
    nameOf(item.moderatorName),
    timeAgo(item.createdAt),
    item.note,
  ];
  return (
    <ListRow
      icon={`${ICONS[item.action]}-outline`}
      title={t(`moderation.decided.${item.action}`, { name: nameOf(item.subjectName) })}
      subtitle={facts.filter(Boolean).join(' · ')}
    />
  );
}
