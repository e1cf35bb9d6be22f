import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ageAt } from '#core/age.js';
import { ANSWERS_FOR_ARCHETYPE } from '#core/limits.js';
import { cleanText } from '#core/schemas/common.js';
import { space } from '../../context/theme.js';
import { joinDate } from '../profileForm/utils/profileSchemas.js';
import { Avatar, Card, Chip, Labelled, Text } from '../ui/index.js';

export function ProfilePreview({ values, photoUrl, now }) {
  const { t } = useTranslation('onboarding');
  const displayName = cleanText(values.displayName);
  const bio = cleanText(values.bio);
  return (
    <Labelled label={t('profile.preview')}>
      <Card>
        <View style={styles.top}>
          <Avatar member={{ displayName, photoUrl }} size={72} />
          <View style={styles.words}>
            <Text variant="heading">
              {`${displayName} `}
              <Text tone="muted" style={styles.age}>
                {ageAt(joinDate(values.birthDate), now)}
              </Text>
            </Text>
            <Chip icon="search" label={t(`profile.intents.${values.intent}`)} />
          </View>
        </View>
        {Boolean(bio) && <Text>{bio}</Text>}
        <Text variant="caption">
          {t('profile.patternToCome', { count: ANSWERS_FOR_ARCHETYPE })}
        </Text>
      </Card>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  age: { fontSize: 20 },
});
