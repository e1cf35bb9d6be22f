import { useTranslation } from 'react-i18next';
import { showError, showToast } from '../../context/toasts.js';
import { shareText } from '../../device/shareText.js';
import { IconButton } from '../ui/index.js';

/** Hands the archetype's words, and nothing else about the member, to another app. */
export function ShareButton({ archetypeId }) {
  const { t } = useTranslation('questions-ui');

  async function share() {
    const words = (part) => t(`patterns:${archetypeId}.${part}`);
    const outcome = await shareText(
      t('reveal.shareText', {
        name: words('name'),
        essence: words('essence'),
        portrait: words('portrait'),
      }),
    ).catch(showError);
    if (outcome === 'copied') showToast(t('reveal.copied'));
  }

  return <IconButton icon="share-outline" label={t('reveal.share')} onPress={share} />;
}
