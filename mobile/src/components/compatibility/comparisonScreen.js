import { useTranslation } from 'react-i18next';
import { usePatternProfile } from '../../store/answers.js';
import { useProfile } from '../../store/index.js';
import { ProfileActions } from '../profile/profileActions.js';
import { QueryState, Screen } from '../ui/index.js';
import { Comparison } from './comparison.js';
import { CompatibilitySummary } from './compatibilitySummary.js';
import { FormulaHelp } from './formulaHelp.js';

export function ComparisonScreen({ route }) {
  const { t } = useTranslation('compatibility');
  const theirs = useProfile(route.params.userId);
  const mine = usePatternProfile();
  const profile = theirs.data;

  const content = () =>
    profile.breakdown ? (
      <QueryState query={mine}>{(own) => <Comparison own={own} profile={profile} />}</QueryState>
    ) : (
      <CompatibilitySummary profile={profile} />
    );

  return (
    <Screen
      scroll
      title={profile ? t('pair', { name: profile.displayName }) : t('title')}
      right={profile?.breakdown && <FormulaHelp />}
      footer={profile && <ProfileActions profile={profile} />}
    >
      <QueryState query={theirs}>{content}</QueryState>
    </Screen>
  );
}
