import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/dialogs.js';
import { space, TARGET } from '../../context/theme.js';
import { haptic } from '../../device/haptics.js';
import { Icon, SwitchRow, Text, Touchable } from '../ui/index.js';
import { ChangeNotice } from './changeNotice.js';
import { QuestionCard } from './questionCard.js';

/** A question with the two privacy controls, editing a draft from `useAnswerDraft`. */
export function AnswerForm({ question, draft }) {
  const { t } = useTranslation('questions-ui');
  const { inform } = useDialogs();

  function choose(value) {
    haptic('select');
    draft.edit({ value });
  }

  return (
    <View style={styles.form}>
      <QuestionCard
        question={question}
        value={draft.value}
        onChange={choose}
        disabled={Boolean(draft.lockedUntil)}
      >
        {draft.isChangeBinding && <ChangeNotice lockedUntil={draft.lockedUntil} />}
      </QuestionCard>
      <View style={styles.privacy}>
        <SwitchRow
          label={t('privacy.show')}
          accessibilityHint={t('privacy.showHint')}
          value={draft.visibility === 'connections'}
          onChange={(isShown) => draft.edit({ visibility: isShown ? 'connections' : 'private' })}
        />
        <SwitchRow
          label={t('privacy.keepOut')}
          accessibilityHint={t('privacy.keepOutHint')}
          value={!draft.inGames}
          onChange={(isKeptOut) => draft.edit({ inGames: !isKeptOut })}
        />
        <Touchable
          onPress={() => inform({ title: t('privacy.about'), message: t('privacy.explanation') })}
          style={styles.about}
        >
          <Icon name="lock-closed-outline" size={16} tone="accentText" />
          <Text variant="label" tone="accent">
            {t('privacy.about')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm },
  privacy: { paddingHorizontal: space.xs },
  about: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
