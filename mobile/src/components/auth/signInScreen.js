import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { codeRequest } from '#core/schemas/auth.js';
import { space, useTheme } from '../../context/theme.js';
import { describeError } from '../../i18n/index.js';
import { usePreferences, useRequestCode } from '../../store/index.js';
import { Button, ErrorText, Screen, Text, TextField, useForm } from '../ui/index.js';
import { AppMark } from './appMark.js';
import { ProviderButtons } from './providerButtons.js';

export function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const { colors } = useTheme();
  const [, changePreferences] = usePreferences();
  const [requestCode, { isLoading, error }] = useRequestCode();
  const form = useForm(codeRequest, { email: '' });
  const otherLanguage = i18n.language === 'es' ? 'en' : 'es';

  const sendCode = form.submit(async ({ email }) => {
    if (isLoading) return;
    const reply = await requestCode({ email, language: i18n.language });
    if (!reply.error) navigation.navigate('Code', { email });
  });

  return (
    <Screen scroll header={null} background={colors.card}>
      <Button
        compact
        variant="ghost"
        icon="language"
        label={t(`settings:languages.${otherLanguage}`)}
        onPress={() => changePreferences({ language: otherLanguage })}
        style={styles.language}
      />
      <View style={styles.middle}>
        <AppMark />
        <View style={styles.welcome}>
          <Text variant="title" center>
            {t('common:appName')}
          </Text>
          <Text tone="muted" center>
            {t('tagline')}
          </Text>
        </View>
        <TextField
          label={t('email')}
          placeholder={t('emailExample')}
          hint={t('emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={sendCode}
          {...form.field('email')}
        />
        <ErrorText>{error && describeError(error)}</ErrorText>
        <Button label={t('sendCode')} busy={isLoading} onPress={sendCode} />
        <ProviderButtons />
      </View>
      <View>
        <Text variant="secondary" center>
          {t('adultsOnly')}
        </Text>
        <Button
          compact
          variant="ghost"
          label={t('settings:about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end', marginRight: -space.md },
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  welcome: { gap: space.xs, marginBottom: space.md },
});
