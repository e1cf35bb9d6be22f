import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/index.js';
import { Segmented } from '../ui/index.js';
import { Finding } from './finding.js';
import { lensesFor } from './utils/compare.js';

/** Most alike and most different, worded for the intent that the two members share. */
export function Findings({ comparison: { alike, different }, profile }) {
  const { t } = useTranslation('compatibility');
  const lenses = lensesFor(useAccount().intent, profile.intent);
  const [chosen, choose] = useState(null);
  const lens = lenses.includes(chosen) ? chosen : lenses[0];

  const detailOf = (key, row) =>
    row && t(key, { ...row, pattern: t(`patterns:${row.id}.name`), name: profile.displayName });

  return (
    <>
      {lenses.length > 1 && (
        <Segmented
          label={t('reading.lens')}
          options={lenses.map((value) => ({ value, label: t(`reading.${value}`) }))}
          value={lens}
          onChange={choose}
        />
      )}
      <Finding
        title={t('reading.alike')}
        area={alike.area}
        text={t(`reading.areas.${alike.area}.alike.${lens}`)}
        detail={detailOf('reading.bothStrong', alike.row)}
      />
      <Finding
        title={t('reading.different')}
        area={different.area}
        text={
          different.area
            ? t(`reading.areas.${different.area}.different.${lens}`)
            : t('reading.noDifference')
        }
        detail={detailOf('reading.gap', different.row)}
      />
    </>
  );
}
