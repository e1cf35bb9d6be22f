import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../context/theme.js';
import { Screen, Segmented } from '../ui/index.js';
import { CaseCard } from './caseCard.js';
import { DecisionRow } from './decisionRow.js';
import { ModerationList } from './moderationList.js';
import { SuspensionRow } from './suspensionRow.js';
import { casesList, decisionsList, suspensionsList } from '../../store/safety.js';

const SECTIONS = {
  cases: { list: casesList, Row: CaseCard, icon: 'checkmark-done-outline' },
  suspensions: { list: suspensionsList, Row: SuspensionRow, icon: 'people-outline' },
  decisions: { list: decisionsList, Row: DecisionRow, icon: 'time-outline' },
};

export function ModerationScreen() {
  const { t } = useTranslation('safety');
  const [section, setSection] = useState('cases');
  return (
    <Screen title={t('moderation.title')}>
      <Segmented
        label={t('moderation.title')}
        options={Object.keys(SECTIONS).map((value) => ({
          value,
          label: t(`moderation.${value}.title`),
        }))}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      <ModerationList
        key={section}
        {...SECTIONS[section]}
        emptyTitle={t(`moderation.${section}.empty`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { marginHorizontal: space.gutter } });
