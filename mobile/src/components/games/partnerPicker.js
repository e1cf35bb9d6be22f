import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConnections } from '../../store/connections.js';
import { EmptyState, Icon, MemberRow, PagedList, Screen } from '../ui/index.js';

export function PartnerPicker({ onPick }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const connections = useConnections({ state: 'accepted' });
  return (
    <Screen title={t('new.pickPartner')}>
      <PagedList
        query={connections}
        items={connections.items}
        renderItem={({ item: { member } }) => (
          <MemberRow
            member={member}
            subtitle={member.archetypeId && t(`patterns:${member.archetypeId}.name`)}
            trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
            onPress={() => onPick(member.id)}
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('new.noConnections.title')}
            message={t('new.noConnections.message')}
            action={{
              label: t('new.noConnections.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}
