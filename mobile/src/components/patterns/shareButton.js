import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs.js';
import { showToast } from '../../context/toasts.js';
import { shareText } from '../../device/shareText.js';
import { IconButton } from '../ui/index.js';

/** Hands the archetype's words, and nothing else about the member, to another app. */
export function ShareButton({ archetypeId }) {
  const { t } = useTranslation('questions-ui');
  const { inform } = useDialogs();

  async function share() {
    const words = (part) => t(`patterns:${archetypeId}.${part}`);
    const message = t('reveal.shareText', {
      name: words('name'),
      essence: words('essence'),
      portrait: words('portrait'),
    });
    // A page served over plain HTTP has no clipboard, so there the words are shown to copy by hand.
    const outcome = await shareText(message).catch(() =>
      inform({ title: t('reveal.copyByHand'), message }),
    );
    if (outcome === 'copied') showToast(t('reveal.copied'));
  }

  return <IconButton icon="share-outline" label={t('reveal.share')} onPress={share} />;
}
