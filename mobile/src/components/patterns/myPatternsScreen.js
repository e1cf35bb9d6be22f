import { useTranslation } from 'react-i18next';
import { usePatternProfile } from '../../store/answers.js';
import { QueryState, Screen } from '../ui/index.js';
import { FormedPatterns } from './formedPatterns.js';
import { FormingPatterns } from './formingPatterns.js';
import { usePatternColors } from './hooks/usePatternColors.js';
import { ShareButton } from './shareButton.js';

export function MyPatternsScreen() {
  const { t } = useTranslation('questions-ui');
  const query = usePatternProfile();
  const archetypeId = query.data?.archetypeId;
  const colors = usePatternColors(archetypeId);
  return (
    <Screen
      scroll
      title={t('myPatterns.title')}
      headerColor={colors?.soft}
      right={archetypeId && <ShareButton archetypeId={archetypeId} />}
    >
      <QueryState query={query}>
        {(profile) =>
          archetypeId ? (
            <FormedPatterns profile={profile} />
          ) : (
            <FormingPatterns answerCount={profile.answerCount} />
          )
        }
      </QueryState>
    </Screen>
  );
}
