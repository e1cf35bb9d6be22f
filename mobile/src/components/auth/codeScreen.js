import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { CODE_LIFETIME } from '#core/limits.js';
import { sixDigitCode } from '#core/schemas/auth.js';
import { MINUTE } from '#core/time.js';
import { fonts, space, useTheme } from '../../context/theme.js';
import { showError, showToast } from '../../context/toasts.js';
import { describeError } from '../../i18n/index.js';
import { useAbout } from '../../store/about.js';
import { useRequestCode, useVerifyCode } from '../../store/index.js';
import { Button, Screen, Text, TextField, useForm } from '../ui/index.js';
import { AppMark } from './appMark.js';

const codeForm = z.object({ code: sixDigitCode });

export function CodeScreen({ route }) {
  const { email } = route.params;
  const { t, i18n } = useTranslation('auth');
  const { colors } = useTheme();
  const [verifyCode, verifying] = useVerifyCode();
  const [requestCode, resending] = useRequestCode();
  const delivery = useAbout().data?.codesInTerminal ? 'inTerminal' : 'byMail';
  const form = useForm(codeForm, { code: '' });

  const verify = ({ code }) => verifying.isLoading || verifyCode({ email, code });
  const signIn = form.submit(verify);

  function type(text) {
    if (verifying.error) verifying.reset();
    form.set('code', text);
    // Only on becoming whole, or a stray space after a wrong code would use up another try.
    const { data: whole } = codeForm.safeParse({ code: text });
    if (whole && whole.code !== sixDigitCode.safeParse(form.values.code).data) verify(whole);
  }

  async function resend() {
    const { error } = await requestCode({ email, language: i18n.language });
    if (error) return showError(error);
    verifying.reset();
    form.reset();
    return showToast(t(`${delivery}.resent`));
  }

  return (
    <Screen scroll background={colors.card} contentStyle={styles.content}>
      <AppMark />
      <Text variant="title" center>
        {t(`${delivery}.title`)}
      </Text>
      <Text tone="muted" center>
        {t(`${delivery}.message`, { email, minutes: CODE_LIFETIME / MINUTE })}
      </Text>
      <TextField
        autoFocus
        label={t('code')}
        value={form.values.code}
        error={form.errorOf('code') ?? (verifying.error && describeError(verifying.error))}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onChangeText={type}
        onSubmitEditing={signIn}
        inputStyle={styles.code}
      />
      <Button label={t('signIn')} busy={verifying.isLoading} onPress={signIn} />
      <Button variant="ghost" label={t('resend')} busy={resending.isLoading} onPress={resend} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xl },
  code: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
