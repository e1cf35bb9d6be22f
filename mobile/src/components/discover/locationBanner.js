import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs.js';
import { openSystemSettings } from '../../device/systemSettings.js';
import { useAccount, useTurnOnLocation } from '../../store/index.js';
import { Banner } from './banner.js';

export function LocationBanner() {
  const { t } = useTranslation('discover');
  const { confirm, inform } = useDialogs();
  const turnOn = useTurnOnLocation();
  const [isAsking, setIsAsking] = useState(false);
  if (useAccount()?.location !== null) return null;

  async function explainDenial() {
    const notice = { title: t('location.deniedTitle'), message: t('location.denied') };
    if (!openSystemSettings) inform(notice);
    else if (await confirm({ ...notice, confirmLabel: t('location.openSettings') })) {
      openSystemSettings();
    }
  }

  async function ask() {
    setIsAsking(true);
    const outcome = await turnOn();
    setIsAsking(false);
    if (outcome === 'denied') explainDenial();
    if (outcome === 'unavailable') {
      inform({ title: t('location.title'), message: t('location.unavailable') });
    }
  }

  return (
    <Banner
      icon="location-outline"
      title={t('location.title')}
      message={t('location.message')}
      disabled={isAsking}
      onPress={ask}
    />
  );
}
