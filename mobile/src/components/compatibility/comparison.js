import { useTranslation } from 'react-i18next';
import { Card, Text } from '../ui/index.js';
import { AreaBars } from './areaBars.js';
import { AreaRadar, RADAR_FLOOR } from './areaRadar.js';
import { Findings } from './findings.js';
import { FirmnessNote } from './firmnessNote.js';
import { PairHeader } from './pairHeader.js';
import { SideBySide } from './sideBySide.js';
import { Starters } from './starters.js';
import { compare } from './utils/compare.js';

export function Comparison({ own, profile }) {
  const { t } = useTranslation('compatibility');
  const comparison = compare(own, profile);
  return (
    <>
      <PairHeader profile={profile} />
      <Card title={t('areas.title')}>
        <AreaRadar breakdown={profile.breakdown} />
        <AreaBars breakdown={profile.breakdown} />
        <Text variant="caption">{t('areas.hint', { floor: RADAR_FLOOR })}</Text>
      </Card>
      <Findings comparison={comparison} profile={profile} />
      <SideBySide comparison={comparison} name={profile.displayName} />
      <Starters starters={comparison.starters} relation={profile.relation} />
      <FirmnessNote firmness={profile.firmness} ownAnswerCount={own.answerCount} />
    </>
  );
}
