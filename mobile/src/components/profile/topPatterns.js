import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TOP_PATTERNS } from '#core/limits.js';
import { PatternChart } from '../patterns/patternChart.js';
import { Button, Card } from '../ui/index.js';

/** The top 5, and the rest on request where the member shows their full chart. */
export function TopPatterns({ patterns, onSelect }) {
  const { t } = useTranslation('profile');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? patterns : patterns.slice(0, TOP_PATTERNS);
  return (
    <Card title={t(showsAll ? 'patterns.all' : 'patterns.top', { count: shown.length })}>
      <PatternChart patterns={shown} onSelect={onSelect} />
      {patterns.length > TOP_PATTERNS && (
        <Button
          variant="ghost"
          compact
          label={
            showsAll
              ? t('patterns.showTop', { count: TOP_PATTERNS })
              : t('patterns.showAll', { count: patterns.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}
