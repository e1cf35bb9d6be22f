import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../context/theme.js';
import { PROVIDER_NAMES } from '../../device/identityProviders.js';
import { describeError } from '../../i18n/index.js';
import { useWrite } from '../../store/index.js';
import { resumeSignIn, signInWith } from '../../store/providerSignIn.js';
import { Button, ErrorText, Text } from '../ui/index.js';

export function ProviderButtons() {
  const { t } = useTranslation('safety');
  const [begin, resume] = [useWrite(signInWith), useWrite(resumeSignIn)];
  const [running, setRunning] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    resume().catch(setError);
  }, [resume]);

  async function choose(provider) {
    setError(null);
    setRunning(provider);
    await begin(provider).catch(setError);
    setRunning(null);
  }

  return (
    <View style={styles.providers}>
      <Text variant="secondary" center>
        {t('signIn.or')}
      </Text>
      {Object.entries(PROVIDER_NAMES).map(([provider, name]) => (
        <Button
          key={provider}
          variant="secondary"
          icon={`logo-${provider}`}
          label={t('signIn.continueWith', { provider: name })}
          busy={running === provider}
          disabled={running !== null && running !== provider}
          onPress={() => choose(provider)}
        />
      ))}
      <ErrorText>{error && describeError(error)}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({ providers: { gap: space.md } });
